import * as z from "zod";
import { moment } from "../../http/schemas.mjs";

export const hoursSchema = z.object({
  open: z.boolean(),
  from: z.string(),
  until: z.string(),
  opensAt: moment.nullable().describe("The next opening, while closed"),
  holiday: z.string().nullable().describe("Today's, if it is one")
});
