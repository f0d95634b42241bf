export const button = (page, name) => page.getByRole("button", { name, exact: true });
export const radio = (page, name) => page.getByRole("radio", { name });

/** Answers the open place search with the first result called `name`. */
export async function searchFor(page, name, typed = name) {
  await page.getByLabel("Search for a place").fill(typed);
  await button(page, new RegExp(`^${name}`))
    .first()
    .click();
}

/** Fills the "Pickup" or "Destination" field of Home or a booking form. */
export async function fillPlace(page, field, name) {
  await button(page, new RegExp(`^${field}:`)).click();
  await searchFor(page, name);
}

/** Waits for the ride's screen, and gives the booking as the server has it. */
export async function openedRide(page, rider) {
  await page.waitForURL("**/ride/*");
  return rider.get(`/bookings/${page.url().split("/").at(-1)}`);
}
