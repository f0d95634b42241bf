import { tellStaff } from "../../realtime.mjs";
import { addRideDeskRoutes } from "./routes.mjs";

const lacksDriver = ({ status, scheduledAt }) => status === "searching" && scheduledAt;

/** Ordinary rides change too often to announce. The desk's poll finds those that time makes stuck. */
async function announce(tx, { ride, previous = ride, by }) {
  if (by === "staff" || ride.reportedEndedAt || lacksDriver(ride) || lacksDriver(previous)) {
    await tellStaff(tx, "rides", ride.id);
  }
}

export const createFeature = (services) => ({
  routes: (api) => addRideDeskRoutes(api, services),
  listeners: { "ride.booked": announce, "ride.changed": announce }
});
