export { RiderLayout as default } from "@/shell/rider-layout";

// A link straight to a ride still has the tabs to go back to.
export const unstable_settings = { anchor: "(tabs)" };
