import { fork } from "node:child_process";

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

  return {
    serves: (dir) => isOpen && dir === graphDir,
    findRoad: (points) =>
      new Promise((resolve) => {
        waiting.set(++lastId, resolve);
        child.channel?.ref();
        child.send({ id: lastId, points });
      }),
    /** Ends the process once it has answered what it was asked. */
    close() {
      isOpen = false;
      letGoIfIdle();
    }
  };
}
