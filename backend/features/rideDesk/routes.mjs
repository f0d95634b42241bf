import { asSent, loweredFareInput } from "@payana/common/priceInputs.js";
import { rolesFor } from "@payana/common/staff.js";
import { pageQuery, toPage } from "../../http/paging.mjs";
import { route } from "../../http/route.mjs";
import { idParams } from "../../http/schemas.mjs";
import { findCandidates } from "../dispatch/queries.mjs";
import { assign, cancel, end, lower, replaceDriver } from "./actions.mjs";
import { listStuckRides, listUnassignedRides } from "./queries.mjs";
import { bookingPage, candidates, deskRide, driverBody, endBody, ridePage, searchBody } from "./schemas.mjs";
import { searchBookings } from "./search.mjs";
import { deskRideView } from "./view.mjs";

const supportRoute = (summary, options) => route("staff", summary, { roles: rolesFor.support, ...options });
const oneRide = { params: idParams, gives: deskRide };

const queues = {
  unassigned: { summary: "Scheduled rides without a driver, soonest first", list: listUnassignedRides },
  stuck: { summary: "Rides that are overdue, silent or reported ended", list: listStuckRides }
};

const actions = {
  assign: { summary: "Give a ride its driver", act: assign, body: driverBody },
  "replace-driver": {
    summary: "Take a ride's driver off it and search again",
    act: replaceDriver,
    body: driverBody
  },
  cancel: { summary: "Cancel a ride that has not started, and tell its rider", act: cancel },
  end: { summary: "End a trip for its driver", act: end, body: endBody },
  "lower-fare": { summary: "Lower a completed ride's fare", act: lower, body: loweredFareInput(asSent) }
};

export function addRideDeskRoutes(api, services) {
  const { clock, db } = services;

  // A POST, so that a rider's phone stays out of the addresses that proxies log.
  api.post(
    "/staff/bookings/search",
    supportRoute("Rides and travel by phone, email or reference", { body: searchBody, gives: bookingPage }),
    async ({ body }) => {
      const { items, next } = await searchBookings(services, body);
      return { bookings: items, next };
    }
  );

  for (const [name, { summary, list }] of Object.entries(queues)) {
    api.get(
      `/staff/rides/${name}`,
      supportRoute(summary, { querystring: pageQuery, gives: ridePage }),
      async ({ query }) => {
        const { items, next } = toPage(await list(db, clock.now(), query.cursor), "startAt");
        return { rides: items, next };
      }
    );
  }

  api.get(
    "/staff/rides/:id",
    supportRoute("A ride with its timeline, receipt and route", oneRide),
    ({ params }) => deskRideView(services, params.id)
  );

  api.get(
    "/staff/rides/:id/drivers",
    supportRoute("Drivers who may take a ride, nearest first", { params: idParams, gives: candidates }),
    async ({ params }) => ({ drivers: await findCandidates(db, params.id, clock.now()) })
  );

  for (const [name, { summary, act, ...takes }] of Object.entries(actions)) {
    api.post(
      `/staff/rides/:id/${name}`,
      supportRoute(summary, { ...oneRide, ...takes }),
      async ({ actor, params, body, language }) => {
        await act(services, { ...body, rideId: params.id, member: actor, language });
        return deskRideView(services, params.id);
      }
    );
  }
}
