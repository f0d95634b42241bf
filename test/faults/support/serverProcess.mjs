import { spawn } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import { createInterface } from "node:readline";
import { createCaller } from "../../../dev/caller.mjs";

const entry = path.join(import.meta.dirname, "../../../backend/server.mjs");

/** The production entry as a process of its own. It has a `url` while it is up. */
export function createServerProcess(env, logLines) {
  let child, exit;

  const server = {
    url: null,
    as: (token) => createCaller(`${server.url}/api`, token),
    start: (settings) =>
      new Promise((resolve, reject) => {
        child = spawn(process.execPath, [entry], { env: { ...env, ...settings } });
        exit = once(child, "exit").then(([code]) => {
          server.url = null;
          reject(new Error(`The server ended at once: ${logLines.slice(-5).join("\n")}`));
          return code;
        });
        for (const input of [child.stdout, child.stderr]) {
          createInterface({ input }).on("line", (line) => {
            logLines.push(line);
            const [, url] = /Server listening at ([^"]+)/.exec(line) ?? [];
            if (url) resolve((server.url = url));
          });
        }
      }),
    /** Gives the exit code. */
    stop(signal = "SIGKILL") {
      child?.kill(signal);
      return exit;
    }
  };
  return server;
}
