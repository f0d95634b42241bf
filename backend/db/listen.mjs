import pg from "pg";

const RECONNECT_MS = 1000;

/** Follows a NOTIFY channel through lost connections. Returns the function that stops. */
export async function listen(databaseUrl, channel, onMessage) {
  let client;
  let retry;

  async function connect() {
    client = new pg.Client({ connectionString: databaseUrl, keepAlive: true });
    const drop = client.end.bind(client, undefined);
    client.on("notification", ({ payload }) => onMessage(JSON.parse(payload)));
    client.on("error", () => drop());
    client.once("end", () => (retry = setTimeout(connect, RECONNECT_MS)));
    try {
      await client.connect();
      await client.query(`listen ${pg.escapeIdentifier(channel)}`);
    } catch {
      await drop();
    }
  }

  await connect();
  return async () => {
    await client.end();
    clearTimeout(retry);
  };
}
