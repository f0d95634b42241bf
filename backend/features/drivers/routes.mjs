import * as z from "zod";
import { route } from "../../http/route.mjs";
import { idParams, moment } from "../../http/schemas.mjs";
import { issueDriverToken, registerDriver } from "./registry.mjs";
import { driverRecord } from "./schemas.mjs";

export function addCompanionRoutes(api, services) {
  api.put(
    "/companion/drivers/:id",
    route("companion", "Register a driver, or replace the record", { params: idParams, body: driverRecord }),
    async ({ params, body }) => {
      await registerDriver(services, params.id, body);
      return {};
    }
  );

  api.post(
    "/companion/drivers/:id/token",
    route("companion", "A token for the driver's own calls", {
      params: idParams,
      gives: z.object({ token: z.string(), expiresAt: moment })
    }),
    ({ params }) => issueDriverToken(services, params.id)
  );
}
