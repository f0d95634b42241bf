// A browser that blocks site data throws on any use of localStorage. The site then forgets on reload.
const tolerantly =
  (method) =>
  (...values) => {
    try {
      return localStorage[method](...values);
    } catch {
      return null;
    }
  };

export const storage = {
  getItem: tolerantly("getItem"),
  setItem: tolerantly("setItem"),
  removeItem: tolerantly("removeItem")
};
