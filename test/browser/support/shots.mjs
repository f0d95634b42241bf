import path from "node:path";
import { languages } from "@payana/common/text/settings.js";

const DRAWING_MS = 500;
const phones = [
  { width: 320, height: 568 },
  { width: 390, height: 844 }
];
const desktop = { width: 1280, height: 800 };

async function shootAt(page, sizes, name) {
  for (const size of sizes) {
    await page.setViewportSize(size);
    await page.waitForTimeout(DRAWING_MS);
    await page.screenshot({ path: path.join(process.env.SHOTS_DIR, `${name}-${size.width}.png`) });
  }
}

async function shootApp(page, name, ownLanguage) {
  const speak = (language) =>
    page.evaluate((code) => void globalThis.payanaText.changeLanguage(code), language);
  // The app saves its language to the profile, which would change the messages that the test reads.
  const readOnly = (route) => route.continue({ method: "GET", postData: "" });
  await page.route("**/api/me", readOnly);
  for (const language of languages) {
    await speak(language);
    await shootAt(page, phones, `${name}-${language}`);
  }
  await speak(ownLanguage);
  await page.unroute("**/api/me", readOnly);
}

/** With SHOTS_DIR set, saves the app on two phones in each language, or a web page on a phone and a desktop. */
export async function takeShots(page, name) {
  if (!process.env.SHOTS_DIR) return;
  const size = page.viewportSize();
  const appLanguage = await page.evaluate(() => globalThis.payanaText?.language);
  await (appLanguage ? shootApp(page, name, appLanguage) : shootAt(page, [phones[1], desktop], name));
  await page.setViewportSize(size);
}
