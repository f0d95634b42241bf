import { SECOND } from "@payana/common/durations.js";
import { followDriver } from "./assignedDriver.mjs";
import { addDriverRoutes } from "./driverRoutes.mjs";
import { sendNotice } from "./notices.mjs";
import { addPaymentQrRoute } from "./paymentQr.mjs";
import { privacyListeners } from "./privacy.mjs";
import { listRides } from "./queries.mjs";
import { addRiderRoutes } from "./riderRoutes.mjs";
import { fireDueTimers } from "./timers.mjs";
import { addShareToken } from "./view.mjs";

export const createFeature = (services) => ({
  routes(api) {
    addRiderRoutes(api, services);
    addDriverRoutes(api, services);
    addPaymentQrRoute(api, services);
  },
  listeners: {
    ...privacyListeners(services),
    "bookings.listing": async (db, page) =>
      (await listRides(db, page)).map((ride) => addShareToken(services, ride)),
    "driver.changed": (tx, event) => followDriver(services, tx, event),
    "ride.booked": (tx, { ride }) => ride.scheduledAt && sendNotice(services, tx, { ride, action: "book" }),
    "ride.changed": (tx, event) => sendNotice(services, tx, event)
  },
  loops: { rideTimers: { everyMs: SECOND, work: () => fireDueTimers(services) } }
});
