import { DatabaseUnavailable } from "./db/unavailable.mjs";

/** Runs an entry point. A failure ends the process with one line that an operator can act on. */
export async function runCommand(main) {
  try {
    await main();
  } catch (error) {
    const isSilent = error instanceof DatabaseUnavailable && !error.code;
    const unreachable = isSilent || ["ECONNREFUSED", "ENOTFOUND"].includes(error.code);
    console.error(
      unreachable ? "PostgreSQL did not answer. Start it, or check DATABASE_URL." : error.message
    );
    process.exit(1);
  }
}
