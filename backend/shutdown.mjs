import { setTimeout as sleep } from "node:timers/promises";

const CLOSING_LIMIT_MS = 20_000;

/** SIGTERM first gives the proxy DRAIN_MS to see that this process is leaving. Ctrl-C does not wait. */
export function stopOnSignals(app) {
  const { config, log } = app.services;
  let stopping;

  async function stop(signal) {
    log.info({ signal }, "shutting down");
    app.drain();
    if (signal === "SIGTERM") await sleep(config.drainMs);
    // A silent database or gateway must not hold up a release. Other processes take over the jobs.
    setTimeout(() => {
      log.error("shut down with work unfinished");
      process.exit(1);
    }, CLOSING_LIMIT_MS).unref();
    await app.close();
  }

  for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => (stopping ??= stop(signal)));

  // Node's own report would print the whole error, with any row or request that it carries.
  process.on("uncaughtException", (err) => {
    log.fatal({ err }, "crashed");
    process.exit(1);
  });
}
