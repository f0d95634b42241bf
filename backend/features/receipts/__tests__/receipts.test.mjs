import { MINUTE } from "@payana/common/durations.js";
import sharp from "sharp";
import { expect, it } from "vitest";
import { useBackend } from "../../../../test/support/backend.mjs";
import { confirmEmail, newRider } from "../../../../test/support/riders.mjs";
import { bookRide, kmSouth, mgRoad, serveRide, takeRide } from "../../../../test/support/rides.mjs";
import { lowerFare } from "../../rides/completion.mjs";
import { lockRide } from "../../rides/queries.mjs";

const backend = useBackend({ demoMap: true });

async function confirmedRider(profile) {
  const rider = await newRider(backend, profile);
  await confirmEmail(backend, rider);
  return rider;
}

async function receiptsTo(email) {
  await backend.settle();
  return backend.inbox.to(email).filter(({ html }) => html);
}

it("mails the estimate beside the final fare with the route, once, and again when the fare is lowered", async () => {
  const rider = await confirmedRider({ email: "asha@example.com" });
  const label = "<b>Home</b> {{total}} $t(ride:total)";
  const booked = await bookRide(rider, {}, { destinationLabel: label });
  const { driver, ride } = await serveRide(backend, rider, booked, { until: "started" });
  await driver.drive([mgRoad, kmSouth(11)], 30);
  await driver.act(ride, "complete");
  await backend.runJob("mailReceipt", {
    rideId: ride.id,
    userId: rider.user.id,
    template: "receipts:completed"
  });

  const [receipt, ...repeats] = await receiptsTo("asha@example.com");
  expect(repeats).toEqual([]);
  expect(receipt.subject).toBe("Your Payana receipt: ₹242 on 11 Jan 2027");
  expect(receipt.text.split("\n")).toEqual(
    expect.arrayContaining([
      "Distance · 11 km · ₹12 a km: ₹132 (Estimate ₹120)",
      "Total: ₹242 (Estimate ₹220)",
      "₹22 more than your estimate, at the same rates.",
      `To: ${label}`,
      "Ended: Mon 11 Jan, 12:30"
    ])
  );
  expect(receipt.html).toContain("&lt;b&gt;Home&lt;/b&gt;");
  expect(receipt.html).not.toContain("<b>Home");
  expect(await sharp(receipt.attachments[0].content).metadata()).toMatchObject({
    format: "jpeg",
    width: 640
  });

  await backend.db.transaction(async (tx) =>
    lowerFare(backend.services, tx, await lockRide(tx, ride.id), 200_00)
  );
  const [, lowered] = await receiptsTo("asha@example.com");
  expect(lowered.subject).toBe("We lowered your fare to ₹200 for 11 Jan 2027");
  expect(lowered.text).toContain("Discount: −₹42 (Estimate ₹0)");
});

it("says in the rider's language that a trip had no GPS, and draws no route", async () => {
  const rider = await confirmedRider({ email: "meera@example.com", language: "hi" });
  const { driver, ride } = await takeRide(backend, rider, { until: "started" });
  await backend.advance(25 * MINUTE);
  await driver.act(ride, "complete");

  const [{ subject, text, html, attachments }] = await receiptsTo("meera@example.com");
  expect(subject).toMatch(/रसीद.*₹220/);
  for (const body of [text, html]) expect(body).toContain("GPS रिकॉर्ड नहीं मिला");
  expect(attachments).toEqual([]);
});

it("mails no receipt to an email that is not confirmed", async () => {
  await takeRide(backend, await newRider(backend, { email: "stranger@example.com" }));
  expect(await receiptsTo("stranger@example.com")).toEqual([]);
});
