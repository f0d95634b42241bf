import { expect, test } from "vitest";
import { sql } from "../../backend/db/sql.mjs";
import { useBackend } from "../support/backend.mjs";
import { race, times } from "../support/caller.mjs";
import { newPhone } from "../support/riders.mjs";

// Each route allows an address ten times REQUESTS_PER_MINUTE.
const ADDRESS_LIMIT = 10;
const REQUEST_COUNT = ADDRESS_LIMIT + 5;

const directBackend = useBackend({ settings: { REQUESTS_PER_MINUTE: "1" } });
const proxiedBackend = useBackend({
  settings: { REQUESTS_PER_MINUTE: "1", TRUSTED_PROXIES: "127.0.0.1, 10.0.0.0/8" }
});

/** Sends REQUEST_COUNT requests with `getHeader(index)` as X-Forwarded-For, and returns how many passed. */
async function countAccepted(backend, getHeader) {
  const send = (index) => backend.as().get("/service", {}, { "x-forwarded-for": getHeader(index) });
  return (await race(times(REQUEST_COUNT, send))).won.length;
}

test("without a trusted proxy, X-Forwarded-For is ignored", async () => {
  expect(await countAccepted(directBackend, (index) => `203.0.113.${index}`)).toBe(ADDRESS_LIMIT);
});

test.each([
  ["one proxy", (index) => `203.0.113.${index}`],
  ["two proxies", (index) => `192.0.2.${index}, 10.1.2.3`],
  ["one proxy, over IPv6", (index) => `2001:db8:1:${index}::1`]
])("behind %s, each client has its own limit", async (_, getHeader) => {
  expect(await countAccepted(proxiedBackend, getHeader)).toBe(REQUEST_COUNT);
});

test.each([
  ["prepending addresses", (index) => `203.0.113.${index}, 198.51.100.7`],
  ["rotating within an IPv6 /64", (index) => `2001:db8:2:2::${index}`]
])("a client gets no new limit by %s", async (_, getHeader) => {
  expect(await countAccepted(proxiedBackend, getHeader)).toBe(ADDRESS_LIMIT);
});

test("sign-in codes count an IPv6 /64 as one address", async () => {
  for (const address of ["2001:db8:3:3::1", "2001:db8:3:3::2", "2001:db8:3:4::1"]) {
    await proxiedBackend.as().post("/auth/code", { phone: newPhone() }, { "x-forwarded-for": address });
  }
  expect(await proxiedBackend.db.rows(sql`select distinct ip_hash from codes`)).toHaveLength(2);
});
