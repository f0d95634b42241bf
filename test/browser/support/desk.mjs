import { expect, expectAccessible } from "./fixtures.mjs";
import { test as base } from "./travel.mjs";

/** Runs in the browser: stores the session token and counts audible siren tones. */
function prepareDesk(token) {
  if (token) localStorage.setItem("payana.staff", token);
  globalThis.toneCount = 0;
  const { start } = OscillatorNode.prototype;
  OscillatorNode.prototype.start = function () {
    if (this.context.state === "running") globalThis.toneCount++;
    start.call(this);
  };
}

function createDeskPage(page, shot) {
  /** The topmost dialog, or the main content when no dialog is open. */
  const activeView = page.locator("main, dialog[open]").last();
  const getNavLink = (name) => page.getByRole("navigation").getByRole("link", { name });
  const getRow = (text) => activeView.locator("tbody tr, tfoot tr").filter({ hasText: text }).first();
  const takeScreenshot = (name) => shot(`desk-${name}`, page);

  return {
    page,
    activeView,
    getNavLink,
    getRow,
    takeScreenshot,
    getToneCount: () => page.evaluate(() => globalThis.toneCount),
    openSection: (name) => getNavLink(name).click(),
    clickRowButton: (rowText, name) => getRow(rowText).getByRole("button", { name }).first().click(),
    expectText: (text) => expect(activeView.getByText(text).first()).toBeVisible(),
    async clickButtons(...names) {
      for (const name of names) await activeView.getByRole("button", { name, exact: true }).click();
    },
    async fillFields(valuesByLabel) {
      for (const [label, value] of Object.entries(valuesByLabel)) {
        await activeView.getByLabel(label).fill(value);
      }
    },
    async checkAccessibility(screenshotName) {
      await expectAccessible(page);
      await takeScreenshot(screenshotName);
    }
  };
}

/** Adds `openDesk(member, path)`, which opens the desk in a second tab and returns its page object. */
export const test = base.extend({
  openDesk: ({ backend, context, shot }, use) =>
    use(async (member, path = "") => {
      const page = await context.newPage();
      await page.setViewportSize({ width: 1280, height: 800 });
      await page.addInitScript(prepareDesk, member?.token);
      await page.goto(`${backend.url}/staff${path}`);
      return createDeskPage(page, shot);
    })
});
