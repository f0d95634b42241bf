import { after, DAY } from "@payana/common/durations.js";
import * as z from "zod";
import { route } from "../../http/route.mjs";
import { moment } from "../../http/schemas.mjs";
import { paise } from "../fares/schemas.mjs";
import { countBooked, sumCompleted, sumTravel } from "./queries.mjs";

const count = z.int();

const figures = z.object({
  from: moment,
  rides: z.object({
    booked: count,
    underWay: count,
    completed: count,
    fares: paise,
    cancelled: count,
    noDriver: count
  }),
  estimates: z
    .object({ below: count, close: count, above: count, medianGapPercent: z.number().nullable() })
    .describe("Completed rides, by where the final fare fell against the estimate"),
  travel: z.object({ confirmed: count, sales: paise, pending: count, failed: count })
});

async function todaysFigures({ clock, db, zone }) {
  const { fromWallClock, isoDate } = zone.time();
  const from = fromWallClock(isoDate(clock.now()));
  const day = { from, until: after(from, DAY) };
  const [booked, { completed, fares, ...estimates }, travel] = await Promise.all([
    countBooked(db, day),
    sumCompleted(db, day),
    sumTravel(db, day)
  ]);
  return { from, rides: { ...booked, completed, fares }, estimates, travel };
}

export const createFeature = (services) => ({
  routes(api) {
    api.get(
      "/staff/figures",
      route("staff", "Today's figures, by the service's day", { gives: figures }),
      () => todaysFigures(services)
    );
  }
});
