import { saveMember } from "../../backend/features/staff/queries.mjs";
import { lastCode } from "./riders.mjs";

let membersAdded = 0;

/** A signed-in staff member. Gives a caller that also has `member`. */
export async function newStaff(backend, role = "admin") {
  const email = `${role}${++membersAdded}@payana.example`;
  await saveMember(backend.db, { email, role });
  await backend.as().post("/staff/auth/code", { email });
  const code = await lastCode(backend, email);
  const { token, member } = await backend.as().post("/staff/auth/verify", { email, code });
  return { ...backend.as(token), member };
}
