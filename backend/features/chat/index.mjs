import { listMessagesOfRider } from "./queries.mjs";
import { addChatRoutes } from "./routes.mjs";

export const createFeature = (services) => ({
  routes: (api) => addChatRoutes(api, services),
  listeners: {
    "account.exporting": async (tx, { userId }) => ({ messages: await listMessagesOfRider(tx, userId) })
  }
});
