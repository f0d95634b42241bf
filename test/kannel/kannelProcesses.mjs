import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdir, readdir, readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import getPort from "get-port";
import { expect, vi } from "vitest";

const DEPLOYED_CONFIG = path.join(import.meta.dirname, "../../deploy/kannel.conf");
const START_TIMEOUT_MS = 20_000;

const getFreePort = () => getPort({ host: "127.0.0.1" });
const fetchText = async (url) => (await fetch(url)).text();

/** bearerbox and smsbox on deploy/kannel.conf, with free ports and all files under `directory`. */
export async function createKannel({ directory, carrierPort }) {
  const [adminPort, smsboxPort, sendsmsPort] = [
    await getFreePort(),
    await getFreePort(),
    await getFreePort()
  ];
  const overrides = {
    "admin-port": adminPort,
    "smsbox-port": smsboxPort,
    "sendsms-port": sendsmsPort,
    "store-location": path.join(directory, "spool"),
    "log-file": path.join(directory, "bearerbox.log"),
    host: "127.0.0.1",
    port: carrierPort
  };
  const configFile = path.join(directory, "kannel.conf");
  const template = await readFile(DEPLOYED_CONFIG, "utf8");
  const config = template.replace(
    /^([\w-]+) = (.*)$/gm,
    (_, key, value) => `${key} = ${overrides[key] ?? value}`
  );
  await writeFile(configFile, config);
  await mkdir(overrides["store-location"]);
  const children = [];

  async function startBox(name, assertReady) {
    // Debian installs the boxes in /usr/sbin. Verbosity 4 prints only fatal errors.
    const child = spawn(name, ["-v", "4", configFile], {
      env: { PATH: `${process.env.PATH}:/usr/sbin` },
      stdio: "inherit"
    });
    await once(child, "spawn").catch((cause) => {
      throw new Error(`Could not start ${name}. Install Kannel.`, { cause });
    });
    children.push({ child, exited: once(child, "exit") });
    await vi.waitFor(assertReady, START_TIMEOUT_MS);
  }

  return {
    smsUrl: `http://127.0.0.1:${sendsmsPort}/cgi-bin/sendsms?username=payana&password=SENDSMS_PASSWORD`,
    readLog: () => readFile(overrides["log-file"], "utf8"),
    async readSpool() {
      const entries = await readdir(overrides["store-location"], { recursive: true, withFileTypes: true });
      const files = entries
        .filter((entry) => entry.isFile())
        .map(({ parentPath, name }) => path.join(parentPath, name));
      return (await Promise.all(files.map((file) => readFile(file, "utf8")))).join();
    },
    async start() {
      const statusUrl = `http://127.0.0.1:${adminPort}/status.txt?password=ADMIN_PASSWORD`;
      await startBox("bearerbox", async () => expect(await fetchText(statusUrl)).toContain("SMPP"));
      await startBox("smsbox", async () => expect(await fetchText(statusUrl)).toContain("smsbox:"));
    },
    async kill() {
      for (const { child, exited } of children.splice(0).reverse()) {
        child.kill("SIGKILL");
        await exited;
      }
    }
  };
}
