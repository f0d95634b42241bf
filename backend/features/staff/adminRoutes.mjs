import { rolesFor } from "@payana/common/staff.js";
import * as z from "zod";
import { pageQuery, toPage } from "../../http/paging.mjs";
import { route } from "../../http/route.mjs";
import { idParams, moment } from "../../http/schemas.mjs";
import { addSubjectLabels } from "./audit.mjs";
import { removeMember } from "./members.mjs";
import { listAuditEntries, listMembers } from "./queries.mjs";
import { member } from "./routes.mjs";

const roles = rolesFor.admin;

const entry = z.object({
  id: z.string(),
  staffEmail: z.string().nullable().describe("Null for the command line"),
  action: z.string(),
  subject: z.string(),
  subjectLabel: z.string().nullable().describe("The subject's reference, number or name, while it exists"),
  details: z.looseObject({}),
  at: moment
});

export function addAdminRoutes(api, services) {
  const { db } = services;

  api.get(
    "/staff/audit",
    route("staff", "The audit log, newest first", {
      roles,
      querystring: pageQuery,
      gives: z.object({ entries: z.array(entry), next: z.string().nullable() })
    }),
    async ({ query }) => {
      const { items, next } = toPage(await listAuditEntries(db, query.cursor), "at");
      return { entries: await addSubjectLabels(db, items), next };
    }
  );

  api.get(
    "/staff/members",
    route("staff", "Everyone on the staff", { roles, gives: z.object({ members: z.array(member) }) }),
    async () => ({ members: await listMembers(db) })
  );

  api.delete(
    "/staff/members/:id",
    route("staff", "Remove a member, which signs them out at once", { roles, params: idParams }),
    async ({ actor, params }) => {
      await removeMember(services, actor, params.id);
      return {};
    }
  );
}
