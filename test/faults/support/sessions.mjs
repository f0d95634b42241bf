// For tests that need hundreds of accounts: these insert the session and skip the sign-in code.
import { after, DAY } from "@payana/common/durations.js";
import { insertUser } from "../../../backend/features/accounts/queries.mjs";
import { openSession } from "../../../backend/features/accounts/sessions.mjs";
import { insertStaffSession, saveMember } from "../../../backend/features/staff/queries.mjs";
import { hashToken, randomReadable, randomToken } from "../../../backend/secrets.mjs";
import { newPhone } from "../../support/riders.mjs";

export async function createRider(backend) {
  const user = await insertUser(backend.db, {
    phone: newPhone(),
    name: "Asha Rao",
    language: "en",
    referralCode: randomReadable(8),
    createdAt: backend.clock.now()
  });
  return { ...backend.as(await openSession(backend, backend.db, user.id)), user };
}

export async function createStaff(backend, role) {
  const email = `${randomReadable(8).toLowerCase()}@payana.example`;
  const { id } = await saveMember(backend.db, { email, role });
  const token = randomToken();
  const expiresAt = after(backend.clock.now(), DAY);
  await insertStaffSession(backend.db, { tokenHash: hashToken(token), staffId: id, expiresAt });
  return { ...backend.as(token), id, email };
}
