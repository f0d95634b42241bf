import { hashToken, sameSecret } from "../../secrets.mjs";
import { deleteOldDriverSessions, findDriverSession } from "./queries.mjs";
import { addCompanionRoutes } from "./routes.mjs";

export const createFeature = (services) => ({
  routes: (api) => addCompanionRoutes(api, services),
  authenticators: {
    companion: (token) => (sameSecret(token, services.config.companionKey) ? {} : null),
    driver: (token) => findDriverSession(services.db, hashToken(token), services.clock.now())
  },
  listeners: { "data.expiring": deleteOldDriverSessions }
});
