import { after, DAY } from "@payana/common/durations.js";
import { sum } from "d3-array";
import * as z from "zod";
import { route } from "../../http/route.mjs";
import { moment } from "../../http/schemas.mjs";
import { paise } from "../fares/schemas.mjs";
import { compactTotals, countBooked, listCompletedByGap, sumTravel } from "./queries.mjs";
import { recordRideTotal, summarizeGaps } from "./totals.mjs";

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

const getToday = ({ clock, zone }) => zone.time().isoDate(clock.now());

async function getTodaysFigures(services) {
  const { db, zone } = services;
  const date = getToday(services);
  const from = zone.time().fromWallClock(date);
  const day = { date, from, until: after(from, DAY) };
  const [booked, histogram, travel] = await Promise.all([
    countBooked(db, day),
    listCompletedByGap(db, day),
    sumTravel(db, day)
  ]);
  const completed = sum(histogram, (bucket) => bucket.rideCount);
  const fares = sum(histogram, (bucket) => bucket.fares);
  return { from, rides: { ...booked, completed, fares }, estimates: summarizeGaps(histogram), travel };
}

export const createFeature = (services) => ({
  routes(api) {
    api.get(
      "/staff/figures",
      route("staff", "Today's figures, by the service's day", { gives: figures }),
      () => getTodaysFigures(services)
    );
  },
  listeners: { "ride.changed": (tx, event) => recordRideTotal(services, tx, event) },
  jobs: {
    compactRideTotals: { cron: "* * * * *", work: () => compactTotals(services.db, getToday(services)) }
  }
});
