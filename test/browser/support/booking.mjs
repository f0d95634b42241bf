import { expect } from "@playwright/test";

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

/** Waits for a ride's Searching screen, and gives the booking as the server has it. */
export async function openedRide(page, rider) {
  await expect(button(page, "Cancel ride")).toBeVisible();
  const atAddress = () => rider.get(`/bookings/${page.url().split("/").at(-1)}`);
  // The address passes through earlier screens while the browser's history unwinds.
  await expect(async () => expect((await atAddress()).status).toBe("searching")).toPass({ timeout: 15_000 });
  return atAddress();
}
