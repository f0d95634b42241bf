import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { startPartners } from "../../dev/partners/partners.mjs";
import { newDriver } from "../support/drivers.mjs";
import { startBackend } from "../support/startBackend.mjs";
import { listFieldMutations, malformedBodies, unusualRequests } from "./support/invalidInput.mjs";
import { listOperations, sendRequest } from "./support/operations.mjs";
import { createRider, createStaff } from "./support/sessions.mjs";
import { openSocket } from "./support/sockets.mjs";
import { createValidRequest } from "./support/validRequests.mjs";

// After a mutation succeeds, these statuses mean that it consumed the fixtures.
const CONSUMED_STATUSES = [401, 404, 409, 429];

// The tests are generated from the OpenAPI document, so the backend starts before they are collected.
const partners = await startPartners({ clock: { now: () => backend.clock.now() } });
const backend = await startBackend({
  demoMap: true,
  settings: { ...partners.settings, REQUESTS_PER_MINUTE: "100000" }
});
const operations = listOperations(await backend.as().get("/openapi.json"));

/** Callers of every kind, who own none of the fixtures. */
const otherCallers = [
  { access: "anonymous" },
  { access: "anonymous", token: "unknown-token" },
  { access: "companion", token: backend.config.companionKey },
  { access: "rider", token: (await createRider(backend)).token },
  { access: "driver", token: (await newDriver(backend)).token }
];
for (const role of ["support", "finance", "admin"]) {
  otherCallers.push({ access: "staff", role, token: (await createStaff(backend, role)).token });
}

afterAll(() => Promise.all([backend.close(), partners.close()]));

/** Returns the status with which `caller` must be rejected, or null if it may send `request`. */
function getRejectionStatus({ name, access, roles }, request, caller) {
  if (access !== caller.access) return 401;
  if (access === "companion") return null;
  if (access === "staff") return roles.length === 0 || roles.includes(caller.role) ? null : 403;
  // An offer has no owner yet, but the other driver is off duty.
  if (name.endsWith("/accept")) return 403;
  const hasRecordId = Object.keys({ ...request.path, ...request.body }).some((key) => /^id$|Id$/.test(key));
  return hasRecordId ? 404 : null;
}

const applyMutation = (request, { location, name, value }) => ({
  ...request,
  [location]: { ...request[location], [name]: value }
});

describe.each(operations.map((operation) => [operation.name, operation]))("%s", (_, operation) => {
  const send = (request) => sendRequest(backend, operation, request);
  let validRequest;

  beforeAll(async () => {
    validRequest = await createValidRequest(backend, operation);
  });

  if (operation.access !== "public") {
    test("rejects no token, other roles and other owners", async () => {
      for (const caller of otherCallers) {
        const status = getRejectionStatus(operation, validRequest, caller);
        if (!status) continue;
        const response = await send({ ...validRequest, token: caller.token });
        expect(response, `as ${caller.role ?? caller.access}`).toMatchObject({ status });
      }
    });
  }

  if (operation.method !== "GET") {
    test("rejects malformed and oversized bodies", async () => {
      for (const { rawBody, expectedStatus } of malformedBodies) {
        const response = await send({ ...validRequest, rawBody });
        expect(response.status, rawBody.slice(0, 30)).toBe(expectedStatus);
      }
    });
  }

  // Running after the rejections shows that each was due to the one thing it changed.
  test("accepts the valid request", async () => {
    const response = await send(validRequest);
    expect(response.status, `See validRequests.mjs. ${response.text.slice(0, 200)}`).toBe(200);
  });

  test("answers no invalid input with a server error", async () => {
    let request = validRequest;
    let mayBeConsumed = true;
    for (const mutation of listFieldMutations(operation, validRequest)) {
      let { status } = await send(applyMutation(request, mutation));
      if (mayBeConsumed && mutation.location === "body" && CONSUMED_STATUSES.includes(status)) {
        request = await createValidRequest(backend, operation);
        mayBeConsumed = false;
        ({ status } = await send(applyMutation(request, mutation)));
      }
      mayBeConsumed ||= status === 200;
      expect.soft(status, JSON.stringify(mutation).slice(0, 200)).toBeLessThan(500);
    }
    for (const changes of unusualRequests) {
      expect.soft((await send({ ...request, ...changes })).status, changes.rawBody).toBeLessThan(500);
    }
  });
});

test("the other callers' tokens were valid throughout", async () => {
  const ownPaths = { rider: "/me", driver: "/driver/bookings", staff: "/staff/me" };
  for (const { access, token } of otherCallers.filter((caller) => caller.access in ownPaths)) {
    await expect(backend.as(token).get(ownPaths[access])).resolves.toBeDefined();
  }
});

test("only these routes are public", () => {
  const patterns = operations.filter(({ access }) => access === "public").map(({ pattern }) => pattern);
  expect(patterns.sort().join(" ")).toBe(
    "/auth/code /auth/verify /bookings/{id}/qr.png /estimate /fares /health /map /openapi.json /places " +
      "/places/reverse /service /shared/{token} /staff/auth/code /staff/auth/verify /support/hours " +
      "/tiles/{z}/{x}/{y}.mvt"
  );
});

test("a route under /staff, /driver or /companion requires that caller, and any other a rider", () => {
  for (const { name, pattern, access } of operations.filter((operation) => operation.access !== "public")) {
    expect(access, name).toBe(/^\/(staff|driver|companion)\//.exec(pattern)?.[1] ?? "rider");
  }
});

describe("the socket", () => {
  test("rejects invalid credentials", async () => {
    const { token } = await createRider(backend);
    const invalidTokens = [undefined, null, "a\0b", [token]].map((value) => ({ token: value }));
    const invalidRoles = [null, "staff", "constructor"].map((role) => ({ role, token }));
    for (const auth of [...invalidTokens, ...invalidRoles]) {
      await expect(openSocket(backend, auth)).rejects.toThrow("signedOut");
    }
  });

  test("survives null, malformed and oversized packets", async () => {
    const { token } = await createRider(backend);
    const packets = ["0null", "2null", "2[null]", '2["error",null]', "3", "51-[]", "\0", "x".repeat(5000)];
    for (const packet of packets) {
      const { socket } = await openSocket(backend, { token });
      await new Promise((resolve) => socket.io.engine.send(packet, resolve));
    }
    await expect(openSocket(backend, { token })).resolves.toBeDefined();
  });
});
