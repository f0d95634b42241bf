import { hasContacts, listContacts } from "./queries.mjs";
import { addContactRoutes } from "./routes.mjs";

export const createFeature = (services) => ({
  routes: (api) => addContactRoutes(api, services),
  listeners: {
    "account.inUse": (tx, { userId }) => hasContacts(tx, userId),
    "account.exporting": async (tx, { userId }) => ({ trustedContacts: await listContacts(tx, userId) })
  }
});
