import { fork } from "node:child_process";

const STALLED_AFTER_MS = 30_000;

/**
 * Runs `findRoad` for one graph in a child process. Valhalla's binding never frees a graph and works
 * on libuv's threads, so in the backend's own process each new map would leak and files would wait.
 */
export function startEngine(graphDir) {
  const child = fork(new URL("engineProcess.mjs", import.meta.url), [graphDir], { execArgv: [] });
  const waiting = new Map();
  let lastId = 0;
  let isOpen = true;

  // An idle engine does not keep the backend's process alive.
  function letGoIfIdle() {
    if (waiting.size || !child.connected) return;
    if (isOpen) child.channel.unref();
    else child.disconnect();
  }

  function settle({ id, road, failure }) {
    waiting.get(id)?.(failure ? Promise.reject(new Error(`Routing failed: ${failure}`)) : road);
    waiting.delete(id);
    letGoIfIdle();
  }

  function abandon() {
    isOpen = false;
    for (const id of waiting.keys()) settle({ id, failure: "its process ended" });
  }

  child.on("message", settle).on("error", abandon).on("disconnect", abandon).on("exit", abandon).unref();

  function findRoad(points) {
    // An engine that hangs would hold up every live trip. The router starts another.
    const watchdog = setTimeout(() => child.kill("SIGKILL"), STALLED_AFTER_MS);
    return new Promise((resolve) => {
      waiting.set(++lastId, resolve);
      child.channel?.ref();
      child.send({ id: lastId, points });
    }).finally(() => clearTimeout(watchdog));
  }

  return {
    serves: (dir) => isOpen && dir === graphDir,
    findRoad,
    /** Ends the process once it has answered what it was asked. */
    close() {
      isOpen = false;
      letGoIfIdle();
    }
  };
}
