/** A rider has one Home, one Work and any others, which carry a name. */
export const savedPlaceKinds = ["home", "work", "other"];
