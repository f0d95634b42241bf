import * as z from "zod";
import { route } from "../../http/route.mjs";
import { confirmAddress, sendAddressCode, updateProfile } from "./profile.mjs";
import { findUser } from "./queries.mjs";
import { addressAndCodeBody, addressBody, profileBody, userSchema, userView } from "./schemas.mjs";
import { endSessions } from "./sessions.mjs";
import { sendSignInCode, signIn } from "./signIn.mjs";

export function addAccountRoutes(api, services) {
  const { db } = services;

  api.post("/auth/code", route("public", "Send a sign-in code", { body: addressBody }), async (request) => {
    await sendSignInCode(services, request.body, request);
    return {};
  });

  api.post(
    "/auth/verify",
    route("public", "Sign in with a code", {
      body: addressAndCodeBody,
      gives: z.object({ token: z.string(), user: userSchema })
    }),
    async ({ body: { code, ...address }, language }) => {
      const { token, user } = await signIn(services, { address, code, language });
      return { token, user: userView(user) };
    }
  );

  api.post(
    "/auth/sign-out",
    route("rider", "Sign out here or everywhere", {
      body: z.object({ everywhere: z.boolean().default(false) })
    }),
    async ({ actor, body }) => {
      await db.transaction((tx) => endSessions(tx, actor.id, body.everywhere ? null : actor.tokenHash));
      return {};
    }
  );

  api.get("/me", route("rider", "The signed-in rider", { gives: userSchema }), async ({ actor }) =>
    userView(await findUser(db, actor.id))
  );

  api.patch(
    "/me",
    route("rider", "Edit the profile", { body: profileBody, gives: userSchema }),
    async (request) => userView(await updateProfile(services, request.actor.id, request.body, request))
  );

  api.post(
    "/me/address/code",
    route("rider", "Send a code to a new phone or email", { body: addressBody }),
    async (request) => {
      await sendAddressCode(services, request.actor.id, request.body, request);
      return {};
    }
  );

  api.post(
    "/me/address/verify",
    route("rider", "Confirm a new phone or email", { body: addressAndCodeBody, gives: userSchema }),
    async ({ actor, body: { code, ...address } }) =>
      userView(await confirmAddress(services, actor.id, address, code))
  );
}
