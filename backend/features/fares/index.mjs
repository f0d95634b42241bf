import { giveBackPromo } from "./promos.mjs";
import { addFareRoutes } from "./routes.mjs";

export const createFeature = (services) => ({
  routes: (api) => addFareRoutes(api, services),
  listeners: { "ride.changed": giveBackPromo }
});
