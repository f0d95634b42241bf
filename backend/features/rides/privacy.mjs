import { isUnderWay } from "@payana/common/rides.js";
import { Refusal } from "../../refusal.mjs";
import { anonymiseRides, listRides, listRidesWithPaths, lockOpenRides } from "./queries.mjs";
import { exportedRide } from "./schemas.mjs";
import { moveRide } from "./transitions.mjs";

export const privacyListeners = (services) => ({
  async "account.leaving"(tx, { userId }) {
    for (const ride of await lockOpenRides(tx, userId)) {
      if (isUnderWay(ride)) throw new Refusal(409, "rides:tripActive");
      await moveRide(services, tx, ride, { action: "cancel", by: "rider" });
    }
  },
  "account.erasing": (tx, { userId }) => anonymiseRides(tx, userId),
  "account.exporting": async (tx, { userId }) => ({
    rides: (await listRidesWithPaths(tx, userId)).map((ride) => exportedRide.parse(ride))
  }),
  "account.inUse": async (tx, { userId }) => (await listRides(tx, { userId })).length > 0
});
