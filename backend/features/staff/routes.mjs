import { codeInput, emailInput } from "@payana/common/inputs.js";
import { staffRoles } from "@payana/common/staff.js";
import * as z from "zod";
import { route } from "../../http/route.mjs";
import { sendStaffCode, signStaffIn, signStaffOut } from "./signIn.mjs";

export const member = z.object({ id: z.string(), email: z.string(), role: z.enum(staffRoles) });

export function addStaffRoutes(api, services) {
  api.post(
    "/staff/auth/code",
    route("public", "Mail a staff member a sign-in code", { body: z.object({ email: emailInput }) }),
    async (request) => {
      await sendStaffCode(services, request.body.email, request);
      return {};
    }
  );

  api.post(
    "/staff/auth/verify",
    route("public", "Sign a staff member in", {
      body: z.object({ email: emailInput, code: codeInput }),
      gives: z.object({ token: z.string(), member })
    }),
    ({ body }) => signStaffIn(services, body)
  );

  api.post("/staff/auth/sign-out", route("staff", "Sign out of the desk"), async ({ actor }) => {
    await signStaffOut(services, actor);
    return {};
  });

  api.get("/staff/me", route("staff", "The signed-in staff member", { gives: member }), ({ actor }) => actor);
}
