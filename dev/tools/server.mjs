import path from "node:path";
import serveFiles from "@fastify/static";
import { formatMoney } from "@payana/common/money.js";
import { colors } from "@payana/common/palette.js";
import { shownStatus } from "@payana/common/rides.js";
import { rideTitle } from "@payana/common/rideWords.js";
import Fastify from "fastify";
import { text } from "../../backend/text.mjs";
import { drawPortrait } from "../drivers/portrait.mjs";

const MESSAGES_SHOWN = 50;

/** The page with the inbox and the simulated drivers' controls. */
export async function startTools({ services: { clock, zone }, inbox, fleet, host, port }) {
  const server = Fastify({ forceCloseConnections: true });
  await server.register(serveFiles, { root: path.join(import.meta.dirname, "public") });
  const { dateTime } = zone.time();

  const describeJob = ({ ride, driver }) => ({
    id: ride.id,
    status: ride.status,
    arrived: Boolean(ride.arrivedAt),
    takenOver: driver.takenOver,
    driver: driver.record().name,
    photoUrl: driver.record().photoUrl,
    title: rideTitle(text.t, ride),
    facts: [
      text.t(`ride:status.${shownStatus(ride)}`),
      dateTime(ride.startAt),
      formatMoney(ride.finalFare ?? ride.estimateFare)
    ]
  });

  const commands = {
    takeOver: (id, { on }) => void (fleet.driverOn(id).takenOver = on),
    skip: (id, { upTo }) => fleet.skip(id, upTo),
    act: (id, { action, ...body }) => fleet.driverOn(id).act(action, body).then(fleet.work)
  };

  server.get("/state", () => ({
    now: dateTime(clock.now()),
    onDuty: fleet.onDuty,
    rides: fleet.jobs().map(describeJob),
    messages: inbox.messages
      .slice(-MESSAGES_SHOWN)
      .reverse()
      .map(({ attachments, html, ...message }) => ({ ...message, hasPage: Boolean(html) }))
  }));
  server.post("/duty", async ({ body }) => ({ onDuty: (fleet.onDuty = body.on) }));
  server.post("/rides/:id/:command", async ({ params, body }) => {
    await commands[params.command](params.id, body);
    return {};
  });

  server.get("/mail/:id", ({ params }, reply) =>
    reply
      .type("text/html; charset=utf-8")
      .header("content-security-policy", "sandbox")
      .send(inbox.messages[params.id - 1]?.html)
  );
  server.get("/photos/:number.svg", ({ params }, reply) =>
    reply.type("image/svg+xml").send(drawPortrait(Number(params.number)))
  );
  server.get("/palette.css", (_, reply) =>
    reply.type("text/css").send(
      `:root{${Object.entries(colors)
        .map(([name, value]) => `--${name}:${value}`)
        .join(";")}}`
    )
  );

  await server.listen({ host, port });
  return server;
}
