import { execFile } from "node:child_process";
import { createHash } from "node:crypto";
import { existsSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { promisify } from "node:util";
import { runExpo } from "../../../dev/phone/runExpo.mjs";

const root = path.join(import.meta.dirname, "../../..");
const notSource = /^(node_modules|dist|__tests__|android|ios|\..*)$/;

export const appFolder = path.join(root, "dev/phone/dist");

const filesIn = (folder) =>
  readdirSync(folder, { withFileTypes: true })
    .filter(({ name }) => !notSource.test(name))
    .flatMap((entry) =>
      entry.isDirectory() ? filesIn(path.join(folder, entry.name)) : path.join(folder, entry.name)
    );

async function buildIfChanged(output, sources, build) {
  const files = [
    path.join(root, "package-lock.json"),
    ...sources.flatMap((source) => filesIn(path.join(root, source)))
  ];
  const digest = files
    .reduce((hash, file) => hash.update(file).update(readFileSync(file)), createHash("sha1"))
    .digest("hex");
  const stamp = path.join(output, ".sources");
  if (existsSync(stamp) && readFileSync(stamp, "utf8") === digest) return;
  await build();
  writeFileSync(stamp, digest);
}

export const buildWebsite = () =>
  buildIfChanged(path.join(root, "web/dist"), ["web", "common"], () =>
    promisify(execFile)("npm", ["run", "build"], { cwd: root })
  );

const exportApp = () =>
  buildIfChanged(
    appFolder,
    ["mobile", "dev/phone", "common", "web/src/components/map"],
    () => runExpo(["export", "--platform", "web", "--no-minify"]).ended
  );

export default async function buildClients() {
  await Promise.all([exportApp(), buildWebsite()]);
}
