import { addAccountRoutes } from "./routes.mjs";
import { findSession } from "./sessions.mjs";

export const createFeature = (services) => ({
  routes: (api) => addAccountRoutes(api, services),
  authenticators: { rider: (token) => findSession(services, token) }
});
