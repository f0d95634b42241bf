import { firstName } from "@payana/common/names.js";
import * as z from "zod";
import { route } from "../../http/route.mjs";
import { idParams } from "../../http/schemas.mjs";
import { findUser } from "../accounts/queries.mjs";
import { fixBatch } from "../tracking/schemas.mjs";
import { arrive, complete, confirmPayment, depart, driversOwn, dropRide, start } from "./driverActions.mjs";
import { findRide, findRidesOfDriver } from "./queries.mjs";
import { driversRide, otpBody, paymentBody, rideSummary } from "./schemas.mjs";

const actions = {
  depart: { summary: "Set off for the pickup", act: depart },
  arrive: { summary: "Tell the rider that the driver is at the pickup", act: arrive },
  start: { summary: "Start the trip with the rider's OTP", act: start, body: otpBody },
  complete: {
    summary: "End the trip, with any fixes not yet sent, and freeze its fare",
    act: complete,
    body: z.object({ points: fixBatch.default([]) })
  },
  cancel: { summary: "Give the ride up, so that it searches again", act: dropRide },
  payment: { summary: "Confirm that the rider has paid", act: confirmPayment, body: paymentBody }
};

async function driversView({ db }, ride) {
  const { name } = await findUser(db, ride.userId);
  return { ...ride, riderName: name && firstName(name) };
}

export const addDriverAction = (api, services, name, { summary, act, ...takes }) =>
  api.post(
    `/driver/bookings/:id/${name}`,
    route("driver", summary, { ...takes, params: idParams, gives: driversRide }),
    async ({ actor, params, body }) =>
      driversView(services, await act(services, { ...body, rideId: params.id, driverId: actor.id }))
  );

export function addDriverRoutes(api, services) {
  api.get(
    "/driver/bookings/:id",
    route("driver", "One of the driver's rides", { params: idParams, gives: driversRide }),
    async ({ actor, params }) =>
      driversView(services, driversOwn(await findRide(services.db, params.id), actor.id))
  );

  api.get(
    "/driver/bookings",
    route("driver", "The rides that the driver has accepted and not ended", {
      gives: z.object({ bookings: z.array(rideSummary) })
    }),
    async ({ actor }) => ({ bookings: await findRidesOfDriver(services.db, actor.id) })
  );

  for (const [name, action] of Object.entries(actions)) addDriverAction(api, services, name, action);
}
