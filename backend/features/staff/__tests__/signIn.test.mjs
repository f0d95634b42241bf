import { execFile } from "node:child_process";
import { promisify } from "node:util";
import { HOUR } from "@payana/common/durations.js";
import { expect, test } from "vitest";
import { useBackend } from "../../../../test/support/backend.mjs";
import { race } from "../../../../test/support/caller.mjs";
import { lastCode, lastMessage } from "../../../../test/support/riders.mjs";
import { newStaff } from "../../../../test/support/staff.mjs";

const backend = useBackend();

const addStaff = (...words) =>
  promisify(execFile)(process.execPath, ["scripts/addStaff.mjs", ...words], {
    env: { ...process.env, DATABASE_URL: backend.config.databaseUrl }
  });

test("only an added member gets a code, and a rider's code does not open the desk", async () => {
  const email = "meera@payana.example";
  expect(await backend.as().post("/staff/auth/code", { email })).toEqual({});
  expect(await lastMessage(backend, email)).toBeUndefined();
  await expect(addStaff(email, "boss")).rejects.toThrow("support|finance|admin");
  await addStaff(" Meera@Payana.example", "Finance");

  const verify = async () =>
    backend.as().post("/staff/auth/verify", { email, code: await lastCode(backend, email) });
  await backend.as().post("/auth/code", { email });
  await expect(verify()).rejects.toMatchObject({ code: "wrongCode" });
  await backend.as().post("/staff/auth/code", { email });
  expect((await verify()).member).toMatchObject({ email, role: "finance" });
});

test("a session ends on signing out, or after a shift", async () => {
  const [leaver, stayer] = [await newStaff(backend), await newStaff(backend)];
  await leaver.post("/staff/auth/sign-out");
  await expect(leaver.get("/staff/me")).rejects.toMatchObject({ status: 401 });
  expect(await stayer.get("/staff/me")).toEqual(stayer.member);
  await backend.advance(12 * HOUR);
  await expect(stayer.get("/staff/me")).rejects.toMatchObject({ status: 401 });
});

test("an admin removes a member, who is signed out at once, and one admin always remains", async () => {
  const [admin, other, support] = [
    await newStaff(backend),
    await newStaff(backend),
    await newStaff(backend, "support")
  ];
  const remove = (remover, { member }) => remover.delete(`/staff/members/${member.id}`);
  await expect(support.get("/staff/audit")).rejects.toMatchObject({ status: 403 });
  await expect(remove(support, admin)).rejects.toMatchObject({ status: 403 });
  await expect(remove(admin, admin)).rejects.toMatchObject({ code: "removingSelf" });

  await remove(admin, support);
  await expect(support.get("/staff/me")).rejects.toMatchObject({ status: 401 });
  expect((await admin.get("/staff/members")).members).not.toContainEqual(support.member);
  const { entries } = await admin.get("/staff/audit");
  const entry = (wanted) => entries.find(({ action }) => action === wanted);
  expect(entry("member.add")).toMatchObject({ staffEmail: null, details: { role: "finance" } });
  expect(entry("member.remove")).toMatchObject({
    staffEmail: admin.member.email,
    details: { name: support.member.email }
  });

  expect((await race([remove(admin, other), remove(other, admin)])).won).toHaveLength(1);
});
