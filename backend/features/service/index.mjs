import * as z from "zod";
import { sql } from "../../db/sql.mjs";
import { route } from "../../http/route.mjs";
import { moment } from "../../http/schemas.mjs";
import { Refusal } from "../../refusal.mjs";

const readiness = z.object({ ready: z.boolean() });

const facts = z.object({
  now: moment,
  timeZone: z.string(),
  utcOffsetMinutes: z.int(),
  supportPhone: z.string(),
  publicUrl: z.string()
});

export const createFeature = ({ clock, config, db, zone }) => ({
  routes(api) {
    api.get("/health", route("public", "200 when ready", { gives: readiness, rateLimit: false }), () =>
      db.row(sql`select true as ready`).catch(() => {
        throw new Refusal(503, "http:internal");
      })
    );

    api.get("/service", route("public", "The service's clock, zone and phone", { gives: facts }), () => ({
      now: clock.now(),
      timeZone: config.serviceTimeZone,
      utcOffsetMinutes: zone.utcOffsetMinutes(),
      supportPhone: config.supportPhone,
      publicUrl: config.publicUrl
    }));
  }
});
