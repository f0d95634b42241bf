import { after, before, HOUR, MINUTE } from "@payana/common/durations.js";
import { metresBetween } from "@payana/common/geo.js";
import { createDice } from "./dice.mjs";
import { findPlace } from "./places.mjs";

const fare = (name, factor, perks, freeHours) => ({ name, factor, perks, freeHours });

const kinds = {
  flight: {
    operators: ["Monsoon Air", "Saffron Wings", "Koel Airways", "Neelgiri Air"],
    numberDigits: 3,
    daily: 16,
    km: { least: 200, most: Infinity, perHour: 720, rupees: 2.1 },
    base: { minutes: 25, rupees: 1900 },
    fares: [
      fare("Economy Saver", 1, ["checkedBag"]),
      fare("Economy Flexi", 1.2, ["checkedBag", "meal", "seatChoice"], 24)
    ]
  },
  bus: {
    operators: ["Banyan Coaches", "Hornbill Roadways", "Ghat Line", "Chandni Travels"],
    numberDigits: 3,
    daily: 14,
    km: { least: 0, most: 1000, perHour: 46, rupees: 1.7 },
    base: { minutes: 15, rupees: 120 },
    fares: [fare("AC Seater", 1, ["charging"], 12), fare("AC Sleeper", 1.45, ["charging", "bedding"], 12)]
  },
  train: {
    operators: ["Mallige Express", "Sandhya Superfast", "Tarang Mail", "Prabhat Express"],
    numberDigits: 5,
    daily: 10,
    km: { least: 0, most: Infinity, perHour: 54, rupees: 0.5 },
    base: { minutes: 10, rupees: 110 },
    fares: [
      fare("Sleeper", 1, [], 48),
      fare("AC 3 Tier", 2.6, ["bedding"], 48),
      fare("AC 2 Tier", 3.7, ["bedding", "meal"], 48)
    ]
  }
};

/** Four departures a day misbehave when booked. Their numbers end in these digits. */
export const quirkEndings = { refuse: 13, reprice: 14, stall: 15, pay: 16 };
const quirksBySlot = { 3: "pay", 5: "reprice", 7: "stall", 8: "refuse" };

const toFive = (minutes) => Math.round(minutes / 5) * 5;
const terminal = ({ aliases, areas, ...place }) => place;

export function journeysFor({ mode, date, passengers, ...search }) {
  const { operators, numberDigits, daily, km, base, fares } = kinds[mode];
  const [from, to] = [findPlace(mode, search.from), findPlace(mode, search.to)];
  if (!from || !to) return [];
  const distance = metresBetween(from, to) / 1000;
  if (distance < km.least || distance > km.most) return [];

  return Array.from({ length: daily }, (_, slot) => {
    const timetable = createDice(mode, from.code, to.code, slot);
    const demand = createDice(mode, from.code, to.code, slot, date);
    const quirk = quirksBySlot[slot];
    const stops =
      mode === "flight" ? Number(slot % 4 === 2) : Math.round(distance / timetable.between(70, 160));
    const running = ((distance / km.perHour) * 60 * timetable.between(92, 112)) / 100;
    const layover = mode === "flight" ? stops * timetable.between(70, 190) : 0;
    const startAt = after(
      `${date}T05:00+05:30`,
      toFive((slot * 18 * 60) / (daily - 1) + timetable.between(0, 45)) * MINUTE
    );
    const rupees = ((base.rupees + distance * km.rupees) * demand.between(quirk ? 115 : 88, 135)) / 100;
    const series = timetable.between(10 ** (numberDigits - 3), 10 ** (numberDigits - 2) - 1);

    return {
      quirk,
      operator: timetable.pick(operators),
      number: `${series}${quirkEndings[quirk] ?? 20 + slot * 4}`,
      from: terminal(from),
      to: terminal(to),
      startAt,
      endAt: after(startAt, toFive(base.minutes + running + layover) * MINUTE),
      stops,
      options: fares.map(({ name, factor, perks, freeHours }) => ({
        name,
        perks,
        price: Math.round(rupees * factor) * 100 * passengers,
        left: demand.between(passengers, 30),
        refundable: true,
        freeCancellationUntil: freeHours && before(startAt, freeHours * HOUR)
      }))
    };
  });
}
