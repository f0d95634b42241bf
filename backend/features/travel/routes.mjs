import compress from "@fastify/compress";
import { travelModes } from "@payana/common/travel.js";
import { travelSearchInput } from "@payana/common/travelInputs.js";
import * as z from "zod";
import { createGate } from "../../http/capacity.mjs";
import { route } from "../../http/route.mjs";
import { idParams, pointText } from "../../http/schemas.mjs";
import { found } from "../../refusal.mjs";
import { book } from "./book.mjs";
import { planCab } from "./cabs.mjs";
import { cancel, refundFor } from "./cancel.mjs";
import { createLocationFinder } from "./locations.mjs";
import { searchOffers } from "./offers.mjs";
import { reconcile } from "./orders.mjs";
import { partnersFor } from "./partners.mjs";
import { findOwnBooking } from "./queries.mjs";
import * as schemas from "./schemas.mjs";
import { detailView } from "./views.mjs";

// Each of these calls costs a partner one too.
const rateLimit = { max: 60 };

export async function addSearchRoutes(api, services) {
  const findLocations = createLocationFinder(services);
  // A search holds megabytes of partner responses, so an unbounded number could exhaust memory.
  const gate = createGate({ atOnce: 40, mostWaiting: 40 });
  await api.register(compress, { global: false });

  api.get(
    "/travel/modes",
    route("rider", "The modes that have a partner", { gives: schemas.modesSchema }),
    () => ({
      modes: travelModes.filter((mode) => partnersFor(services, mode).length)
    })
  );

  api.get(
    "/travel/locations",
    route("rider", "Suggest airports, stations or cities", {
      querystring: schemas.locationsQuery,
      gives: schemas.locationsSchema
    }),
    async ({ query }) => ({ locations: await findLocations(query.mode, query.q) })
  );

  api.post(
    "/travel/search",
    {
      ...route("rider", "Search flights, buses, trains or hotels", {
        body: travelSearchInput,
        gives: schemas.resultsSchema,
        rateLimit
      }),
      // Hundreds of results are close to a megabyte, and the rider may have one bar of signal.
      compress: { encodings: ["gzip"], zlibOptions: { level: 3, chunkSize: 2 ** 17 } }
    },
    ({ body }) => gate(() => searchOffers(services, body))
  );
}

export function addBookingRoutes(api, services) {
  const ownBooking = async ({ actor, params }) =>
    found(await findOwnBooking(services.db, actor.id, params.id));
  const bookingRoute = (summary, options) =>
    route("rider", summary, { params: idParams, gives: schemas.detailSchema, ...options });

  api.post(
    "/travel/book",
    route("rider", "Book a fare or a room", {
      body: schemas.bookBody,
      gives: schemas.detailSchema,
      rateLimit
    }),
    async (request) => detailView(services, await book(services, request))
  );

  api.get("/travel/bookings/:id", bookingRoute("A ticket or a stay"), async (request) =>
    detailView(services, await ownBooking(request))
  );

  api.post(
    "/travel/bookings/:id/refresh",
    bookingRoute("Ask the partner now", { rateLimit }),
    async (request) => {
      const booking = await ownBooking(request);
      return detailView(services, (await reconcile(services, booking)) ?? booking);
    }
  );

  api.get(
    "/travel/bookings/:id/cancellation",
    bookingRoute("What cancelling would refund", { gives: schemas.refundSchema, rateLimit }),
    async (request) => ({ refund: await refundFor(services, await ownBooking(request)) })
  );

  api.post(
    "/travel/bookings/:id/cancel",
    bookingRoute("Cancel for at least this refund", { body: schemas.refundSchema, rateLimit }),
    async (request) =>
      detailView(services, await cancel(services, await ownBooking(request), request.body.refund))
  );

  api.get(
    "/travel/bookings/:id/cab",
    bookingRoute("When to leave for the airport or station", {
      querystring: z.object({ pickup: pointText }),
      gives: schemas.cabPlanSchema
    }),
    async (request) => planCab(services, await ownBooking(request), request.query.pickup)
  );
}
