import { exportTickets, listTicketsOfRider } from "./queries.mjs";
import { addRiderRoutes } from "./riderRoutes.mjs";
import { addStaffRoutes } from "./staffRoutes.mjs";

export const createFeature = (services) => ({
  routes(api) {
    addRiderRoutes(api, services);
    addStaffRoutes(api, services);
  },
  listeners: {
    "account.inUse": async (tx, { userId }) => (await listTicketsOfRider(tx, userId, {})).length > 0,
    "account.exporting": async (tx, { userId }) => ({ supportTickets: await exportTickets(tx, userId) })
  }
});
