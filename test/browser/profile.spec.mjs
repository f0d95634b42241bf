import { json } from "node:stream/consumers";
import { MINUTE } from "@payana/common/durations.js";
import { lastCode, newRider } from "../support/riders.mjs";
import { bookRide } from "../support/rides.mjs";
import { newEarner } from "../support/royalties.mjs";
import { newStaff } from "../support/staff.mjs";
import { button, searchFor } from "./support/booking.mjs";
import { expect, expectAccessible, test } from "./support/fixtures.mjs";

test("deletion offers the balance first, waits for a trip, and can be taken back", async ({
  backend,
  openApp,
  shot
}) => {
  const rider = await newEarner(backend, await newStaff(backend, "finance"));
  const ride = await bookRide(rider);
  const page = await openApp({ rider, path: "/profile" });
  await button(page, /^Delete account/).click();
  await expect(page.getByText("Take your ₹600 first")).toBeVisible();
  await expectAccessible(page);
  await shot("delete-account");

  await button(page, "Delete my account").click();
  await expect(page.getByText("your balance of ₹600 is lost")).toBeVisible();
  await shot("delete-confirm");
  await button(page, "Yes, delete it").click();
  const { message } = await rider.post("/me/deletion").catch((refusal) => refusal);
  await expect(page.getByText(message)).toBeVisible();

  await rider.post(`/bookings/${ride.id}/cancel`);
  await button(page, "Withdraw ₹600").click();
  await expect(page.getByText("Take your ₹600 first")).toBeHidden();
  await button(page, "Delete my account").click();
  await button(page, "Yes, delete it").click();
  await expect(page.getByText("Your account will be deleted on Mon 8 Feb.")).toBeVisible();

  await backend.advance(MINUTE);
  await page.getByLabel("Mobile number").fill(rider.user.phone);
  await button(page, "Continue").click();
  await page.getByLabel("6-digit code").waitFor();
  await page.getByLabel("6-digit code").fill(await lastCode(backend, rider.user.phone));
  await expect(page.getByText("it will be erased on Mon 8 Feb")).toBeVisible();
  await shot("keep-account");
  await button(page, "Keep my account").click();
  await expect(page.getByRole("tab", { name: "Home", selected: true })).toBeVisible();
});

test("a rider edits their name and places, downloads their data and signs out everywhere", async ({
  backend,
  openApp,
  shot
}) => {
  const rider = await newRider(backend, { email: "ashalatha.venkataraman1988@example.com" });
  const page = await openApp({ rider, path: "/profile" });
  await expect(page.getByText("Confirm ashalatha.venkataraman1988@example.com")).toBeVisible();
  await expectAccessible(page);
  await shot("profile");

  await button(page, /Edit details/).click();
  await page.getByLabel("Name", { exact: true }).fill("Someone else");
  await button(page, "Back").click();
  await button(page, "Discard").click();

  await button(page, /^Saved places/).click();
  await button(page, "Add Home").click();
  await searchFor(page, "Indiranagar");
  await expect(button(page, /^Home Indiranagar/)).toBeVisible();
  await button(page, "Add a place").click();
  await searchFor(page, "Nexus Mall");
  await page.getByLabel("Name of this place").fill("Amma's house");
  await button(page, "Change").click();
  await searchFor(page, "Whitefield");
  await shot("saved-place");
  await button(page, "Save").click();
  await expect(button(page, /^Amma's house Whitefield/)).toBeVisible();
  await shot("saved-places");
  await button(page, /^Home Indiranagar/).click();
  await button(page, "Remove this place").click();
  await expect(button(page, "Add Home")).toBeVisible();
  await button(page, "Back").click();

  await button(page, "Asha Rao: Edit details").click();
  await page.getByLabel("Name", { exact: true }).fill("Ashalatha Venkataraman Subramaniam");
  await shot("details");
  await button(page, "Save").click();
  await expect(page.getByText("Your name is saved.")).toBeVisible();
  await page.goBack();

  await shot("profile-long");
  const download = page.waitForEvent("download");
  await button(page, /^Download my data/).click();
  expect(await json(await (await download).createReadStream())).toMatchObject({
    profile: { name: "Ashalatha Venkataraman Subramaniam" },
    savedPlaces: [{ name: "Amma's house" }]
  });

  await page.getByRole("radio", { name: "हिन्दी" }).click();
  await expect.poll(async () => (await rider.get("/me")).language).toBe("hi");
  await button(page, "साइन आउट").click();
  await shot("sign-out");
  await button(page, "हर जगह से साइन आउट करें").click();
  await expect(page).toHaveURL(/sign-in/);
  await expect(rider.get("/me")).rejects.toMatchObject({ status: 401 });
});
