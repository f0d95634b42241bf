import { readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import { promisify } from "node:util";
import { brotliCompress, gzip } from "node:zlib";

const compressors = { br: promisify(brotliCompress), gz: promisify(gzip) };

async function compress(file) {
  const content = await readFile(file);
  for (const [extension, pack] of Object.entries(compressors)) {
    await writeFile(`${file}.${extension}`, await pack(content));
  }
}

/** Writes a Brotli and a gzip copy beside each built file, so that the server compresses nothing. */
export const precompress = () => ({
  name: "payana:precompress",
  async writeBundle({ dir }, bundle) {
    await Promise.all(Object.keys(bundle).map((file) => compress(path.join(dir, file))));
  }
});
