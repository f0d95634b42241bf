import { existsSync } from "node:fs";
import path from "node:path";

// The headless shell has no browser UI, which saves about 2 s of CPU time per test.
const executableNames = ["chromium-headless-shell", "chromium", "chromium-browser", "google-chrome"];
const onMac = ["Chromium", "Google Chrome"].map((name) => `/Applications/${name}.app/Contents/MacOS/${name}`);

/** The system's Chromium, able to reach this machine only. */
export function launchOptions() {
  const directories = process.env.PATH.split(path.delimiter);
  const onPath = executableNames.flatMap((name) =>
    directories.map((directory) => path.join(directory, name))
  );
  const executablePath = process.env.CHROMIUM_PATH || [...onPath, ...onMac].find(existsSync);
  if (!executablePath) throw new Error("Install Chromium, or set CHROMIUM_PATH to it.");

  return {
    executablePath,
    args: [
      "--disable-background-networking",
      "--disable-component-update",
      "--disable-gpu",
      "--no-proxy-server",
      "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost"
    ]
  };
}
