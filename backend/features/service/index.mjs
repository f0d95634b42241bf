import * as z from "zod";
import { route } from "../../http/route.mjs";
import { moment } from "../../http/schemas.mjs";
import { Refusal } from "../../refusal.mjs";
import { activeMap } from "../maps/activeMap.mjs";

// Without a map a process is still ready: SOS, support and travel need none.
const readiness = z.object({
  ready: z.boolean(),
  map: z.boolean().describe("False while there is no map, and so no place search or estimate")
});

const facts = z.object({
  now: moment,
  timeZone: z.string(),
  utcOffsetMinutes: z.int(),
  supportPhone: z.string(),
  publicUrl: z.string()
});

export function createFeature({ clock, config, db, zone }) {
  let isDraining = false;

  async function checkReadiness() {
    if (isDraining) throw new Refusal(503, "http:unavailable");
    return { ready: true, map: Boolean(await activeMap({ config, db })) };
  }

  return {
    routes(api) {
      api.get(
        "/health",
        route("public", "200 when ready", { gives: readiness, rateLimit: false }),
        checkReadiness
      );

      api.get("/service", route("public", "The service's clock, zone and phone", { gives: facts }), () => ({
        now: clock.now(),
        timeZone: config.serviceTimeZone,
        utcOffsetMinutes: zone.utcOffsetMinutes(),
        supportPhone: config.supportPhone,
        publicUrl: config.publicUrl
      }));
    },
    drain: () => (isDraining = true)
  };
}
