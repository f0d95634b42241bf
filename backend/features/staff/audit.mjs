import { insertAuditEntry } from "./queries.mjs";

/** Records what a staff member did to the record `subject`. `details` never hold a rider's data. */
export const audit = ({ clock }, tx, member, action, subject, details = {}) =>
  insertAuditEntry(tx, { staffEmail: member.email, action, subject, details, at: clock.now() });
