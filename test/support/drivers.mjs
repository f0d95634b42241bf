import { randomUUID } from "node:crypto";
import { once } from "node:events";
import http from "node:http";
import { after, MINUTE, SECOND } from "@payana/common/durations.js";
import { limits } from "@payana/common/limits.js";
import { seatsByClass } from "@payana/common/rides.js";
import { along } from "../../dev/drivers/along.mjs";
import { drawPortrait } from "../../dev/drivers/portrait.mjs";
import { times } from "./caller.mjs";

const photoServer = http.createServer((_, response) =>
  response.writeHead(200, { "content-type": "image/svg+xml", connection: "close" }).end(drawPortrait(0))
);
await once(photoServer.listen(0, "127.0.0.1"), "listening");
photoServer.unref();

/** A registered driver, on duty `at` a point. Other options replace fields of the companion record. */
export async function newDriver(backend, { at, vehicleClass = "mini", ...fields } = {}) {
  const id = randomUUID();
  const companion = backend.as(backend.config.companionKey);
  const record = {
    name: "Ravi Kumar",
    phone: "+919900011122",
    photoUrl: `http://127.0.0.1:${photoServer.address().port}/ravi.svg`,
    rating: 4.8,
    paymentQrPayload: "upi://pay?pa=ravi@okbank&pn=Ravi%20Kumar",
    vehicle: {
      id,
      plate: "KA 01 AB 1234",
      model: "Maruti Swift",
      vehicleClass,
      seats: seatsByClass[vehicleClass]
    },
    transmissions: ["manual", "automatic"],
    experienceYears: 8,
    ...fields
  };
  /** Sends the record again with a fresh face check and any changes. */
  const update = (changes) =>
    companion.put(`/companion/drivers/${id}`, { faceVerifiedAt: backend.clock.now(), ...record, ...changes });

  await update();
  const caller = backend.as((await companion.post(`/companion/drivers/${id}/token`)).token);
  const send = (points) => caller.post("/driver/locations", { points });
  const report = ({ lat, lng }) => send([{ lat, lng, heading: 0, at: backend.clock.now() }]);

  /** Moves the clock on, and reports the fixes of an even drive along `path` in that time. */
  async function drive(path, minutes) {
    const setOff = backend.clock.now();
    const steps = Math.min(limits.fixesPerBatch - 1, Math.ceil((minutes * MINUTE) / (5 * SECOND)));
    const position = along(path);
    await backend.clock.advance(backend.db, minutes * MINUTE);
    await send(
      times(steps + 1, (step) => ({
        ...position(step / steps),
        at: after(setOff, (minutes * MINUTE * step) / steps)
      }))
    );
    await backend.settle();
  }

  if (at) await report(at);
  return {
    ...caller,
    id,
    update,
    report,
    drive,
    offers: async () => (await caller.get("/driver/offers")).offers.map(({ bookingId }) => bookingId),
    act: (ride, action, body) => caller.post(`/driver/bookings/${ride.id}/${action}`, body)
  };
}
