import { spawn } from "node:child_process";
import { createRequire } from "node:module";

const cli = createRequire(import.meta.url).resolve("expo/bin/cli");

/** Runs Expo's command line without its online services. `ended` rejects with the output on failure. */
export function runExpo(args, { cwd = import.meta.dirname, env } = {}) {
  const child = spawn(process.execPath, ["--dns-result-order=ipv4first", cli, ...args], {
    cwd,
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_UNSTABLE_HEADLESS: "1", ...env },
    stdio: ["ignore", "pipe", "pipe"]
  });
  let output = "";
  for (const stream of [child.stdout, child.stderr]) {
    stream.on("data", (chunk) => (output = (output + chunk).slice(-200_000)));
  }
  const ended = new Promise((resolve, reject) =>
    child.on("close", (code) => (code ? reject(new Error(output.trim())) : resolve(output)))
  );
  return { ended, stop: () => child.kill() };
}
