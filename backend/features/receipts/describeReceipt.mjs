import { describeRideFare } from "@payana/common/fareLines.js";
import { formatMoney } from "@payana/common/money.js";
import { pages } from "@payana/common/pages.js";
import { rideKindLine, rideTitle } from "@payana/common/rideWords.js";
import { formatDistance, formatDuration } from "@payana/common/units.js";
import { text } from "../../text.mjs";

const usageOf = (t, { metres, seconds }) => `${formatDistance(t, metres)} · ${formatDuration(t, seconds)}`;

function factsOf(t, ride, time) {
  const { name, vehicle } = ride.driver;
  const facts = {
    from: ride.pickup.label,
    stops: ride.stops.map(({ label }) => label).join(" → "),
    to: ride.destination?.label,
    started: time.dateTime(ride.startedAt),
    ended: time.dateTime(ride.endedAt),
    estimated: usageOf(t, ride.estimate),
    driven: usageOf(t, ride.final),
    driver: name,
    car: ride.kind === "driverHire" ? ride.riderCar : `${vehicle.plate} · ${vehicle.model}`,
    reference: ride.reference
  };
  return Object.entries(facts)
    .filter(([, value]) => value)
    .map(([fact, value]) => ({ label: t(`receipts:fact.${fact}`), value }));
}

function verdictOf(t, { finalFare, estimateFare }) {
  const side = ["below", "same", "above"][Math.sign(finalFare - estimateFare) + 1];
  return t(`receipts:verdict.${side}`, { amount: formatMoney(Math.abs(finalFare - estimateFare)) });
}

function notesOf(t, { timeline, final: { distanceSource } }) {
  return [
    timeline.some(({ action }) => action === "lowerFare") && t("receipts:lowered"),
    distanceSource !== "gps" && t(`ride:distanceSource.${distanceSource}`)
  ].filter(Boolean);
}

/** Every word and figure of a receipt, for its text and its HTML alike. */
export function describeReceipt({ config, zone }, ride, language) {
  const t = text.getFixedT(language);
  const time = zone.time(language);
  const inRupees = (line) => ({
    ...line,
    estimated: formatMoney(line.estimated),
    amount: formatMoney(line.amount)
  });

  return {
    title: rideTitle(t, ride),
    kind: rideKindLine(t, ride),
    day: time.wallClock(ride.startedAt).format("D MMM YYYY"),
    verdict: verdictOf(t, ride),
    lines: describeRideFare(t, ride).map(inRupees),
    total: inRupees({ label: t("ride:total"), estimated: ride.estimateFare, amount: ride.finalFare }),
    notes: notesOf(t, ride),
    facts: factsOf(t, ride, time),
    url: config.publicUrl + pages.ride.replace(":id", ride.id),
    words: {
      ...t("receipts:words", { returnObjects: true }),
      appName: t("common:appName"),
      estimate: t("ride:estimate"),
      final: t("ride:final"),
      promise: t("ride:promise"),
      help: t("receipts:help", { phone: config.supportPhone })
    }
  };
}
