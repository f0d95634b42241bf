import { setTimeout as pause } from "node:timers/promises";
import { runExpo } from "./runExpo.mjs";

async function waitForBundle(url, signal) {
  let page;
  while (!(page = await fetch(url, { signal }).catch(() => null))) await pause(200, null, { signal });
  const script = /<script src="([^"]+\.bundle[^"]*)"/.exec(await page.text())?.[1];
  if (!script) throw new Error(`Something other than the phone app answers at ${url}.`);
  const bundle = await fetch(new URL(script.replaceAll("&amp;", "&"), url), { signal });
  const code = await bundle.text();
  if (!bundle.ok) throw new Error(`The phone app does not bundle: ${code}`);
}

/** Serves the app to a browser, and with `lan` to phones too. Resolves once the web bundle is built. */
export async function startPhone({ apiUrl, port = 8081, lan = false }) {
  const url = `http://127.0.0.1:${port}`;
  const expo = runExpo(["start", "--port", String(port), lan ? "--lan" : "--localhost"], {
    env: { API_URL: apiUrl, EXPO_PUBLIC_API_URL: apiUrl }
  });
  const waiting = new AbortController();

  async function close() {
    waiting.abort();
    expo.stop();
    await expo.ended.catch(() => {});
  }

  try {
    const stopped = expo.ended.then((output) => Promise.reject(new Error(output)));
    await Promise.race([waitForBundle(url, waiting.signal), stopped]);
  } catch (error) {
    await close();
    throw error;
  }
  return { url, close };
}
