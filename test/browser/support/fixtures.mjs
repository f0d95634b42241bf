import AxeBuilder from "@axe-core/playwright";
import { test as base, expect } from "@playwright/test";
import { serveApp, startBackendFor } from "./servers.mjs";
import { takeShots } from "./shots.mjs";

// Chromium and the map's tile loader log each refusal and lost connection, and tests cause both on purpose.
const networkNoise =
  /^Failed to load resource: (net::|.* status of 4)|^WebSocket (connection to|is already)|^TypeError: Failed to fetch/;

export function prepareDevice({ appUrl, apiUrl, state }) {
  if (location.origin !== appUrl) return;
  globalThis.payanaApiUrl = apiUrl;
  if (!localStorage.getItem("payana.session")) {
    localStorage.setItem("payana.session", JSON.stringify({ state, version: 0 }));
  }
}

export const test = base.extend({
  /** For `test.use`: `{settings, openRouter, frozenAt}`, as `startBackend` takes them. */
  backendOptions: [{}, { option: true }],

  appUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      const { url, close } = await serveApp();
      await use(url);
      await close();
    },
    { scope: "worker" }
  ],

  async backend({ appUrl, backendOptions, context }, use) {
    const backend = await startBackendFor(appUrl, backendOptions);
    await use(backend);
    await Promise.all(context.pages().map((page) => page.close()));
    await backend.close();
  },

  /** Any left at the end fail the test. */
  consoleErrors: [
    async ({ context }, use) => {
      const errors = [];
      context.on("weberror", (failure) => errors.push(failure.error().stack));
      context.on("console", (message) => {
        if (message.type() === "error" && !networkNoise.test(message.text())) errors.push(message.text());
      });
      await use(errors);
      expect(errors, "The browser's console stays clean").toEqual([]);
    },
    { auto: true }
  ],

  /** Opens the phone app, signed in if given a `rider`, and with location denied unless given `at`. */
  async openApp({ appUrl, backend, context, page }, use) {
    await use(async ({ rider, path = "/", at, language, size } = {}) => {
      if (size) await page.setViewportSize(size);
      if (at) {
        await context.grantPermissions(["geolocation"]);
        await context.setGeolocation({ latitude: at.lat, longitude: at.lng });
      }
      const state = { token: rider?.token, user: rider?.user, language };
      await page.addInitScript(prepareDevice, { appUrl, apiUrl: `${backend.url}/api`, state });
      await page.goto(appUrl + path);
      return page;
    });
  },

  shot: ({ page }, use) => use((name, target = page) => takeShots(target, name))
});

export { expect };

export async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ["violations"] })
    .analyze();
  const faults = violations
    .filter(({ impact }) => ["serious", "critical"].includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect(faults).toEqual([]);
}

/** Answers the app's open date picker with the service's wall clock: `2027-01-12` or `2027-01-12T04:30`. */
export async function pickDateTime(page, reading) {
  await page.locator("input[type^=date]").fill(reading);
  await page.getByRole("button", { name: "Done", exact: true }).last().click();
}

/** What the app last handed to the share sheet. */
export const sharedText = (page) => page.evaluate(() => navigator.clipboard.readText());
