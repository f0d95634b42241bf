import { ratingInput } from "@payana/common/inputs.js";
import * as z from "zod";
import { createOnce } from "../../http/idempotency.mjs";
import { cursorInput } from "../../http/paging.mjs";
import { route } from "../../http/route.mjs";
import { idParams } from "../../http/schemas.mjs";
import { bookRide } from "./booking.mjs";
import { listBookings } from "./listing.mjs";
import { findRideInFull } from "./queries.mjs";
import { cancel, choosePayment, findCurrentRide, rate, reportEnded, ridersOwn } from "./riderActions.mjs";
import { booking, bookingPage, orderBody, paymentBody } from "./schemas.mjs";
import { bookingView } from "./view.mjs";

const actions = {
  cancel: { summary: "Cancel a ride that has not started", act: cancel },
  ended: { summary: "Tell staff that a trip has ended though its driver has not ended it", act: reportEnded },
  payment: { summary: "Choose how to pay the driver", act: choosePayment, body: paymentBody },
  rating: { summary: "Rate a completed ride", act: rate, body: ratingInput }
};

export function addRiderRoutes(api, services) {
  const view = (ride) => ride && bookingView(services, ride);

  api.post(
    "/bookings",
    route("rider", "Book a quote", { body: orderBody, gives: booking }),
    async (request) => {
      const create = (tx, id) =>
        bookRide(services, tx, { id, userId: request.actor.id, order: request.body });
      return view(await createOnce(services, request, { create, read: findRideInFull }));
    }
  );

  api.get(
    "/bookings",
    route("rider", "A page of the rider's rides and tickets", {
      querystring: z.object({ tab: z.enum(["upcoming", "past"]).optional(), cursor: cursorInput }),
      gives: bookingPage
    }),
    ({ actor, query }) => listBookings(services, actor.id, query)
  );

  api.get(
    "/bookings/current",
    route("rider", "The ride under way, or just ended and unpaid", {
      gives: z.object({ booking: booking.nullable() })
    }),
    async ({ actor }) => ({ booking: view(await findCurrentRide(services, actor.id)) })
  );

  api.get(
    "/bookings/:id",
    route("rider", "One ride", { params: idParams, gives: booking }),
    async ({ actor, params }) => view(ridersOwn(await findRideInFull(services.db, params.id), actor.id))
  );

  for (const [name, { summary, act, ...takes }] of Object.entries(actions)) {
    api.post(
      `/bookings/:id/${name}`,
      route("rider", summary, { ...takes, params: idParams, gives: booking }),
      async ({ actor, params, body }) =>
        view(await act(services, { ...body, rideId: params.id, userId: actor.id }))
    );
  }
}
