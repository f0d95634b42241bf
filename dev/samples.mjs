import { DAY } from "@payana/common/durations.js";
import { formatPoint } from "@payana/common/geo.js";
import { staffRoles } from "@payana/common/staff.js";
import { columnsAndValues, sql } from "../backend/db/sql.mjs";
import { saveMember } from "../backend/features/staff/queries.mjs";
import { createCaller } from "./caller.mjs";

export const SAMPLE_PHONE = "98450 00001";
export const SAMPLE_DAYS = 3;

const promos = [
  { code: "WELCOME50", flat: 50_00, riderLimit: 1 },
  { code: "SAVE10", percent: 10, cap: 200_00, minFare: 150_00 }
];

const home = { label: "Indiranagar", lat: 12.9784, lng: 77.6408 };
const work = { label: "MG Road", lat: 12.9755, lng: 77.6068 };
const mall = { label: "Koramangala", lat: 12.9352, lng: 77.6245 };

/** Staff, promos, and a rider with a past. The clock must start `SAMPLE_DAYS` ago, as the rides are really driven. */
export async function addSamples({ services: { clock, db, jobs }, apiUrl, inbox, fleet }) {
  for (const role of staffRoles) await saveMember(db, { email: `${role}@payana.example`, role });
  for (const promo of promos) {
    await db.row(
      sql`insert into promos ${columnsAndValues({ ...promo, createdAt: clock.now() })} on conflict do nothing`
    );
  }

  async function join(phone, profile) {
    const visitor = createCaller(apiUrl);
    await visitor.post("/auth/code", { phone });
    await jobs.runDue();
    const [code] = /\d{6}/.exec(inbox.messages.at(-1).text);
    const rider = createCaller(apiUrl, (await visitor.post("/auth/verify", { phone, code })).token);
    return { ...rider, user: await rider.patch("/me", profile) };
  }

  async function ride(rider, pickup, destination) {
    const { options } = await rider.get("/estimate", {
      pickup: formatPoint(pickup),
      destination: formatPoint(destination)
    });
    const { quote } = options.find(({ vehicleClass }) => vehicleClass === "mini");
    const { id } = await rider.post("/bookings", {
      quote,
      pickupLabel: pickup.label,
      destinationLabel: destination.label
    });
    await fleet.skip(id);
    await fleet.driverOn(id).act("payment", { method: "qr" });
    await rider.post(`/bookings/${id}/rating`, { stars: 5 });
    await jobs.runDue();
    await clock.advance(db, 0.9 * DAY);
  }

  const asha = await join(SAMPLE_PHONE, { name: "Asha Rao" });
  const meera = await join("98450 00002", { name: "Meera Iyer", referredByCode: asha.user.referralCode });
  try {
    await ride(asha, home, work);
    await ride(meera, mall, home);
    await ride(asha, work, mall);
    for (const [kind, place] of Object.entries({ home, work }))
      await asha.post("/me/places", { kind, place });
  } catch (error) {
    // On another city's map the sample rider has no past.
    if (error.code !== "areaNotServed") throw error;
  }
  inbox.messages.length = 0;
}
