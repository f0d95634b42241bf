import { after, before, latest, MINUTE, SECOND } from "@payana/common/durations.js";
import { limits } from "@payana/common/limits.js";
import { createCaller } from "../caller.mjs";
import { approachFixes, tripFixes } from "./journey.mjs";
import { driverRecord } from "./roster.mjs";

const lastChangeAt = (ride) => new Date(ride.timeline.at(-1).at);

/** One driver on one ride. Everything that it does goes through the companion API. */
export async function createSimulatedDriver(
  services,
  { id, ride: { id: rideId, vehicleClass }, apiUrl, photosUrl }
) {
  const { clock, config } = services;
  const companion = createCaller(apiUrl, config.companionKey);
  const record = () => driverRecord(id, { vehicleClass, now: clock.now(), photosUrl });
  const passFaceCheck = () => companion.put(`/companion/drivers/${id}`, record());
  await passFaceCheck();
  const own = createCaller(apiUrl, (await companion.post(`/companion/drivers/${id}/token`)).token);
  const act = (action, body) => own.post(`/driver/bookings/${rideId}/${action}`, body);
  const report = (points) => own.post("/driver/locations", { points });
  let journey;

  /** Reports the fixes whose time has come, and gives the time of the last. */
  async function drive(plan, ride) {
    if (journey?.plan !== plan) journey = { plan, fixes: await plan(services, ride), sent: 0 };
    const due = journey.fixes.findLastIndex(({ at }) => at <= clock.now()) + 1;
    while (journey.sent < due) {
      const batch = journey.fixes.slice(journey.sent, Math.min(due, journey.sent + limits.fixesPerBatch));
      await report(batch);
      journey.sent += batch.length;
    }
    const last = journey.fixes.at(-1);
    if (due === journey.fixes.length) await report([{ ...last, at: clock.now() }]);
    return last.at;
  }

  async function acceptIfOffered(ride) {
    await report((await approachFixes(services, ride)).slice(0, 1));
    const { offers } = await own.get("/driver/offers");
    if (offers.some(({ bookingId }) => bookingId === rideId)) await act("accept");
  }

  /** Drives on, and gives the step that comes next: its `name`, when it is due and how to `take` it. */
  async function nextStep(ride) {
    const step = (name, at, take = () => act(name)) => ({ name, at, take });
    switch (ride.status) {
      case "searching":
        return step("accept", after(ride.searchingSince, 4 * SECOND), () => acceptIfOffered(ride));
      case "assigned":
        return step(
          "depart",
          latest(after(ride.assignedAt, 3 * SECOND), before(ride.startAt, 25 * MINUTE)),
          () => passFaceCheck().then(() => act("depart"))
        );
      case "arriving": {
        const arrival = await drive(approachFixes, ride);
        if (!ride.arrivedAt) return step("arrive", arrival);
        // Reading the OTP from the ride stands in for the rider saying it.
        return step("start", latest(after(ride.arrivedAt, 15 * SECOND), ride.startAt), () =>
          act("start", { otp: ride.otp })
        );
      }
      case "started":
        return step("complete", await drive(tripFixes, ride));
      default:
        return (
          ride.paymentMethod &&
          step("payment", after(lastChangeAt(ride), 8 * SECOND), () =>
            act("payment", { method: ride.paymentMethod })
          )
        );
    }
  }

  return { id, record, act, nextStep, takenOver: false };
}
