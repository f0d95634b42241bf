/** The website's addresses, for its router, the server and whatever links to it. */
export const pages = {
  book: "/",
  bookings: "/bookings",
  ride: "/bookings/:id",
  fares: "/fares",
  support: "/support",
  privacy: "/privacy",
  referral: "/r/:code",
  sharedTrip: "/t/:token",
  staff: "/staff",
  staffSection: "/staff/*"
};

const separateEntries = new Map([
  ["t", "trip.html"],
  ["staff", "staff.html"]
]);

/** The shared trip and the staff desk load apart from the rest of the site. */
export const entryFor = (path) => separateEntries.get(path.split(/[/?]/)[1]) ?? "index.html";
