import { before, DAY } from "@payana/common/durations.js";
import { retention } from "@payana/common/retention.js";
import { keepSharedFlag } from "./links.mjs";
import { deleteLinksBefore, endLinksOf } from "./queries.mjs";
import { addSharingRoutes } from "./routes.mjs";

export const createFeature = (services) => ({
  routes: (api) => addSharingRoutes(api, services),
  listeners: {
    "ride.changed": keepSharedFlag,
    "account.leaving": (tx, { userId }) => endLinksOf(tx, userId),
    "data.expiring": (tx, { now }) => deleteLinksBefore(tx, before(now, retention.locationTraceDays * DAY))
  }
});
