import { addAccountRoutes } from "./routes.mjs";
import { createRiderAuthenticator } from "./sessions.mjs";

export const createFeature = (services) => ({
  routes: (api) => addAccountRoutes(api, services),
  authenticators: { rider: createRiderAuthenticator(services) }
});
