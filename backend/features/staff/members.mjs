import { lockName } from "../../db/sql.mjs";
import { dropSockets } from "../../realtime.mjs";
import { found, Refusal } from "../../refusal.mjs";
import { audit } from "./audit.mjs";
import { deleteMember, findMember, saveMember } from "./queries.mjs";

const operator = { email: null };

/** Adds a member or changes their role, from the command line. */
export const addMember = (services, { email, role }) =>
  services.db.transaction(async (tx) => {
    const { id } = await saveMember(tx, { email, role });
    await audit(services, tx, operator, "member.add", id, { name: email, role });
  });

export const removeMember = (services, admin, id) =>
  services.db.transaction(async (tx) => {
    if (id === admin.id) throw new Refusal(409, "staff:removingSelf");
    // Two admins who remove each other at once must not leave the desk with none.
    await lockName(tx, "staff");
    if (!(await findMember(tx, admin.email))) throw new Refusal(401, "http:signedOut");

    const { email, role } = found(await deleteMember(tx, id));
    await dropSockets(tx, id);
    await audit(services, tx, admin, "member.remove", id, { name: email, role });
  });
