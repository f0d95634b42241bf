import { lastCode } from "../../support/riders.mjs";
import { expect, expectAccessible } from "./fixtures.mjs";

/** Opens a page of the website, signed in if given a `rider`. */
export async function openSite(page, backend, { rider, path = "/" } = {}) {
  if (rider) {
    await page.goto(`${backend.url}/api/health`);
    await page.evaluate((token) => localStorage.setItem("payana.rider", token), rider.token);
  }
  await page.goto(backend.url + path);
}

export async function choosePlace(page, field, name) {
  await page.getByRole("combobox", { name: field }).fill(name);
  await page.locator("[role=listbox][aria-busy=false]").getByRole("option", { name }).first().click();
}

export async function enterCode(page, backend, address) {
  await expect(page.getByLabel("6-digit code")).toBeFocused();
  await page.getByLabel("6-digit code").fill(await lastCode(backend, address));
  await page.keyboard.press("Enter");
}

/** Passes axe, and needs no sideways scrolling on the narrowest phone. */
export async function expectFinished(page) {
  await expectAccessible(page);
  const size = page.viewportSize();
  await page.setViewportSize({ width: 320, height: 568 });
  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
  await page.setViewportSize(size);
}
