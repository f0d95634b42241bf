import { createBatcher } from "../../db/batch.mjs";
import { hashToken, sameSecret } from "../../secrets.mjs";
import { deleteOldDriverSessions, findDriverSessions } from "./queries.mjs";
import { addCompanionRoutes } from "./routes.mjs";

function createDriverAuthenticator({ clock, db }) {
  const findSession = createBatcher((tokenHashes) => findDriverSessions(db, tokenHashes, clock.now()));
  return (token) => findSession(hashToken(token));
}

export const createFeature = (services) => ({
  routes: (api) => addCompanionRoutes(api, services),
  authenticators: {
    companion: (token) => (sameSecret(token, services.config.companionKey) ? {} : null),
    driver: createDriverAuthenticator(services)
  },
  listeners: { "data.expiring": deleteOldDriverSessions }
});
