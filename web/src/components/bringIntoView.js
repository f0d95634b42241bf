/** A `ref` that scrolls its element into view when it appears. */
export const bringIntoView = (element) => void element?.scrollIntoView({ block: "nearest" });
