// A new route needs an entry here only for a new kind of id or field, or for a precondition.
// Until it has one, its sweep tests fail and name what is missing. In each table the first match wins.
import { formatPoint } from "@payana/common/geo.js";
import { randomReadable } from "../../../backend/secrets.mjs";
import { lastCode, newPhone } from "../../support/riders.mjs";
import { kmSouth, mgRoad, quoteFor } from "../../support/rides.mjs";
import { bankDetails } from "../../support/royalties.mjs";
import { asha, findOffer, searches } from "../../support/travel.mjs";
import { createFixtures, place } from "./fixtures.mjs";

/** The fixture that a route's `{id}` refers to. */
const idFixtures = [
  [/\/travel\/.*\{id\}/, "flight"],
  [/(bookings|rides)\/\{id\}/, "ride"],
  [/drivers\/\{id\}/, "freeDriver"],
  [/(tickets|emergencies)\/\{id\}/, "ticket"],
  [/ride-watch\/\{id\}/, "question"],
  [/contacts\/\{id\}/, "contact"],
  [/places\/\{id\}/, "savedPlace"],
  [/bank-accounts\/\{id\}/, "bankAccount"],
  [/withdrawals\/\{id\}/, "withdrawal"],
  [/payout-batches\/\{id\}/, "batch"],
  [/promos\/\{id\}/, "promo"],
  [/members\/\{id\}/, "otherStaff"]
];

const rideStatuses = [
  [/\/(accept|assign|drivers)$/, "searching"],
  [/\/(depart|arrive|start|cancel|replace-driver)$/, "assigned"],
  [/\/(payment|rating|qr\.png|lower-fare)$/, "completed"]
];

const priceFields = ["baseFare", "perKm", "perMin", "minFare", "4h40km", "8h80km", "12h120km", "total"];

/** Values of required fields, by field name. */
const defaultValues = {
  ...bankDetails,
  ...mgRoad,
  ...Object.fromEntries(priceFields.map((name) => [name, 20_00])),
  ...Object.fromEntries(["name", "nameAtBank", "text", "reason"].map((name) => [name, "Asha Rao"])),
  at: formatPoint(mgRoad),
  pickup: formatPoint(mgRoad),
  place,
  q: "mg road",
  day: "2027-01-26",
  phone: "+919900011122",
  email: "nobody@payana.example",
  photoUrl: "https://drivers.example/ravi.jpg",
  paymentQrPayload: "upi://pay?pa=ravi@okbank",
  bankReference: "UTR2027011100042",
  stars: 5,
  refund: 0
};

async function requestCode(backend, client, path, address) {
  await client.post(path, address);
  return { ...address, code: await lastCode(backend, address.phone ?? address.email) };
}

async function findFareRule({ staff }, { pattern }) {
  const { rules } = await staff.get("/fares");
  return { id: rules.find(({ bookingType }) => pattern.includes(bookingType)).id };
}

const createFixBatch = ({ backend }) => ({
  points: [{ ...mgRoad, at: backend.clock.now().toISOString(), heading: 0, accuracy: 5 }]
});

/** The further fixtures that a route `requires`, and `getValues(fixtures, operation)` for its fields. */
const overrides = [
  [/ \/(auth|me\/address)\/code/, { getValues: () => ({ phone: newPhone() }) }],
  [
    / \/auth\/verify/,
    { getValues: ({ backend }) => requestCode(backend, backend.as(), "/auth/code", { phone: newPhone() }) }
  ],
  [
    /address\/verify/,
    {
      getValues: ({ backend, rider }) =>
        requestCode(backend, rider, "/me/address/code", { phone: newPhone() })
    }
  ],
  [
    /staff\/auth\/verify/,
    {
      requires: ["staff"],
      getValues: ({ backend, staff }) =>
        requestCode(backend, staff, "/staff/auth/code", { email: staff.email })
    }
  ],
  [/GET \/estimate/, { getValues: () => ({ destination: formatPoint(kmSouth(3)) }) }],
  [/GET \/tiles/, { getValues: () => ({ z: 12, x: 2930, y: 1899 }) }],
  [/POST \/bookings$/, { getValues: ({ rider }) => quoteFor(rider) }],
  [/\/start$/, { getValues: ({ ride }) => ({ otp: ride.otp }) }],
  [/messages\/read/, { requires: ["message"], getValues: ({ message }) => ({ upTo: message.id }) }],
  [/qr\.png/, { getValues: ({ ride }) => ({ key: new URL(ride.qrUrl).searchParams.get("key") }) }],
  [/GET \/shared/, { requires: ["link"], getValues: ({ link }) => ({ token: link.token }) }],
  [/check-in/, { requires: ["contact"] }],
  [/driver\/locations|\/complete$/, { getValues: createFixBatch }],
  [/\/assign$/, { requires: ["driver"], getValues: ({ driver }) => ({ driverId: driver.id }) }],
  [/\/replace-driver$/, { requires: ["driver"], getValues: ({ driver }) => ({ driverId: driver.id }) }],
  [/PUT \/staff\/fare-rules/, { getValues: findFareRule }],
  [/POST \/staff\/promos$/, { getValues: () => ({ code: randomReadable(8), flat: 50_00 }) }],
  [/PUT \/staff\/promos/, { getValues: ({ promo }) => ({ code: promo.code, flat: 60_00 }) }],
  [/withdrawals\/.*\/paid$/, { requires: ["batch"] }],
  [/POST \/staff\/payout-batches$/, { requires: ["withdrawal"] }],
  [/POST \/referrals\/withdraw/, { requires: ["royalty"] }],
  [
    /POST \/support\/tickets$/,
    {
      requires: ["ride"],
      getValues: ({ ride }) => ({ type: "lostItem", text: "My bag", bookingId: ride.id })
    }
  ],
  [/travel\/search/, { getValues: () => searches.flight }],
  [/travel\/book$/, { getValues: async ({ rider }) => ({ ...(await findOffer(rider)), travellers: [asha] }) }]
];

const findMatch = (table, { name }) => table.find(([pattern]) => pattern.test(name))?.[1];

function getDefaultValue({ name, schema }) {
  if (schema.enum) return schema.enum[0];
  return schema.type === "boolean" ? true : defaultValues[name];
}

/** Returns `{token, path, query, body}`: a request that `operation` accepts, on new fixtures. */
export async function createValidRequest(backend, operation) {
  const { requires = [], getValues } = findMatch(overrides, operation) ?? {};
  const idFixture = findMatch(idFixtures, operation);
  const names = [operation.access, idFixture, ...requires].filter((name) => name && name !== "public");
  const fixtures = await createFixtures(backend, names, findMatch(rideStatuses, operation));
  const values = { id: fixtures[idFixture]?.id, ...(await getValues?.(fixtures, operation)) };

  const request = { token: fixtures[operation.access]?.token, path: {}, query: {}, body: {} };
  for (const field of operation.fields.filter(({ name, required }) => required || name in values)) {
    const value = values[field.name] ?? getDefaultValue(field);
    if (value === undefined) {
      throw new Error(`Add a value for "${field.name}" of ${operation.name} to ${import.meta.filename}`);
    }
    request[field.location][field.name] = value;
  }
  return request;
}
