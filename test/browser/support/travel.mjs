import { startPartners } from "../../../dev/partners/partners.mjs";
import { newRider } from "../../support/riders.mjs";
import { expect, test as base } from "./fixtures.mjs";

/** Adds the stand-in `partners`, on the backend's clock, and a `rider`. */
export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  async partners({}, use) {
    const clock = {};
    const partners = await startPartners({ clock });
    await use({ ...partners, clock });
    await partners.close();
  },

  backendOptions: ({ backendOptions, partners }, use) =>
    use({ ...backendOptions, settings: partners.settings }),

  async rider({ backend, partners }, use) {
    partners.clock.now = backend.clock.now;
    await use(await newRider(backend));
  }
});

export const press = (page, name) => page.getByRole("button", { name }).first().click();
export const choose = (page, name) => page.getByRole("radio", { name }).click();

export async function chooseCity(page, field, typed, city) {
  await press(page, new RegExp(`^${field}:`));
  await page.getByRole("textbox").fill(typed);
  const bestMatch = page.getByRole("button").filter({ hasText: /\S/ }).first();
  await expect(bestMatch).toContainText(city);
  await bestMatch.click();
}

export async function chooseRoute(page, to) {
  await chooseCity(page, "From", "Bangalore", "Bengaluru");
  await chooseCity(page, "To", to, to);
}
