import pg from "pg";
import { startLoops } from "../background/loops.mjs";
import { connectionSettings } from "./pool.mjs";

const CHECK_EVERY_MS = 1000;

/** Follows a NOTIFY channel through lost connections. Returns the function that stops. */
export async function listen({ config, log }, channel, onMessage) {
  let client;

  // Asking again changes nothing on a sound connection, and shows up one that has gone silent.
  async function keepListening() {
    try {
      if (!client) {
        client = new pg.Client(connectionSettings(config));
        client.on("notification", ({ payload }) => onMessage(JSON.parse(payload))).on("error", () => {});
        await client.connect();
      }
      await client.query(`listen ${pg.escapeIdentifier(channel)}`);
    } catch (error) {
      client.end();
      client = null;
      throw error;
    }
  }

  await keepListening();
  const stopChecking = startLoops({ listen: { everyMs: CHECK_EVERY_MS, work: keepListening } }, log);
  return async () => {
    await stopChecking();
    await client?.end();
  };
}
