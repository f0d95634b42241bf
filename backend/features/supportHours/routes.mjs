import { rolesFor } from "@payana/common/staff.js";
import { holidayForm } from "@payana/common/support.js";
import * as z from "zod";
import { route } from "../../http/route.mjs";
import { tellStaff } from "../../realtime.mjs";
import { found } from "../../refusal.mjs";
import { audit } from "../staff/audit.mjs";
import { comingHolidays, supportNow } from "./hours.mjs";
import { deleteHoliday, saveHoliday } from "./queries.mjs";
import { hoursSchema } from "./schemas.mjs";

const roles = rolesFor.support;
const params = holidayForm.pick({ day: true });
const holiday = z.object({ day: z.string(), name: z.string() });

export function addHoursRoutes(api, services) {
  const { db } = services;

  const changeHolidays = (member, action, change) =>
    db.transaction(async (tx) => {
      const changed = found(await change(tx));
      await audit(services, tx, member, action, changed.day, { name: changed.name });
      await tellStaff(tx, "holidays");
      return changed;
    });

  api.get("/support/hours", route("public", "Whether general support is open", { gives: hoursSchema }), () =>
    supportNow(services, db)
  );

  api.get(
    "/staff/holidays",
    route("staff", "The holidays from today on", { roles, gives: z.object({ holidays: z.array(holiday) }) }),
    async () => ({ holidays: await comingHolidays(services, db) })
  );

  api.put(
    "/staff/holidays/:day",
    route("staff", "Close general support on a day", {
      roles,
      params,
      body: holidayForm.pick({ name: true }),
      gives: holiday
    }),
    ({ actor, params, body }) =>
      changeHolidays(actor, "saveHoliday", (tx) => saveHoliday(tx, { ...params, ...body }))
  );

  api.delete(
    "/staff/holidays/:day",
    route("staff", "Remove a holiday", { roles, params }),
    ({ actor, params }) => changeHolidays(actor, "removeHoliday", (tx) => deleteHoliday(tx, params.day))
  );
}
