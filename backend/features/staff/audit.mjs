import assert from "node:assert";
import { auditSubjectTypes } from "@payana/common/staff.js";
import * as z from "zod";
import { insertAuditEntry, listSubjectLabels } from "./queries.mjs";

/** Records what a staff member did to the record `subject`. `details` never hold a rider's data. */
export function audit({ clock }, tx, member, action, subject, details = {}) {
  assert(action in auditSubjectTypes, `Audit action "${action}" is missing from auditSubjectTypes`);
  return insertAuditEntry(tx, { staffEmail: member.email, action, subject, details, at: clock.now() });
}

/** Adds `subjectLabel` to each entry. It is resolved at read time, so erasing a rider also removes it. */
export async function addSubjectLabels(db, entries) {
  const ids = entries.map(({ subject }) => subject).filter((subject) => z.guid().safeParse(subject).success);
  const labelsById = new Map((await listSubjectLabels(db, ids)).map(({ id, label }) => [id, label]));
  return entries.map((entry) => ({ ...entry, subjectLabel: labelsById.get(entry.subject) ?? null }));
}
