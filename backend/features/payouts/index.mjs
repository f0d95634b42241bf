import { personalDataListeners } from "./personalData.mjs";
import { addPayoutRoutes } from "./routes.mjs";

export const createFeature = (services) => ({
  routes(api) {
    addPayoutRoutes(api, services);
  },
  listeners: personalDataListeners(services)
});
