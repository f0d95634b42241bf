import { listContacts } from "./queries.mjs";
import { addContactRoutes } from "./routes.mjs";

export const createFeature = (services) => ({
  routes: (api) => addContactRoutes(api, services),
  listeners: {
    "account.inUse": async (tx, { userId }) => (await listContacts(tx, userId)).length > 0,
    "account.exporting": async (tx, { userId }) => ({ trustedContacts: await listContacts(tx, userId) })
  }
});
