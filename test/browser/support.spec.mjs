import { newRider } from "../support/riders.mjs";
import { takeRide } from "../support/rides.mjs";
import { newStaff } from "../support/staff.mjs";
import { expect, expectAccessible, test } from "./support/fixtures.mjs";

const button = (page, name) => page.getByRole("button", { name }).first();

async function write(page, label, text) {
  await page.getByRole("textbox", { name: label }).fill(text);
  await button(page, "Send").click();
}

test("acceptance 9: on Saturday at 12:00 General chat is disabled and Emergency is enabled", async ({
  backend,
  openApp,
  shot
}) => {
  await backend.advanceTo("2027-01-16T12:00+05:30");
  const page = await openApp({ rider: await newRider(backend), path: "/support" });
  await expect(button(page, "General chat")).toContainText(
    "10:00 to 18:00 on working days. Opens Mon 18 Jan, 10:00."
  );
  await expect(button(page, "General chat")).toBeDisabled();
  await expect(button(page, "Emergency")).toBeEnabled();
  await expectAccessible(page);
  await shot("support-closed");

  await button(page, "Feedback").click();
  await write(page, "Your feedback", "Clean car, kind driver");
  await button(page, "Done").click();
  await expect(button(page, "Clean car, kind driver")).toBeVisible();

  await (await newStaff(backend)).put("/staff/holidays/2027-01-26", { name: "Republic Day" });
  // The device is in New York, and its own clock never moves to these times.
  for (const [moment, words, enabled] of [
    ["2027-01-18T04:29Z", "Opens Mon 18 Jan, 10:00", false],
    ["2027-01-18T04:30Z", "Open now", true],
    ["2027-01-18T12:30Z", "Opens Tue 19 Jan, 10:00", false],
    ["2027-01-26T06:30Z", "Closed for Republic Day", false]
  ]) {
    await button(page, "Emergency").click();
    await backend.advanceTo(moment);
    await Promise.all([page.waitForResponse("**/support/tickets"), page.goBack()]);
    await expect(button(page, "General chat")).toContainText(words);
    await expect(button(page, "General chat")).toBeEnabled({ enabled });
  }
});

test("a lost item gets a reply under Support, and general chat runs until staff close it", async ({
  appUrl,
  backend,
  openApp,
  shot
}) => {
  const [rider, staff] = [await newRider(backend), await newStaff(backend, "support")];
  async function answer(type, text) {
    const [{ id }] = (await staff.get("/staff/tickets", { type })).tickets;
    return staff.post(`/staff/tickets/${id}/replies`, { text });
  }
  const { ride } = await takeRide(backend, rider, { until: "paid" });
  const page = await openApp({ rider, path: `/ride/${ride.id}` });
  await button(page, "Report a lost item").click();
  await shot("lost-item");
  await write(page, "What did you leave behind?", "A blue bag on the back seat");
  await expect(page.getByText("Thank you, we have it")).toBeVisible();

  await answer("lostItem", "Ravi has your <b>bag</b>.");
  await page.goto(`${appUrl}/support`);
  await button(page, "New reply").click();
  await expect(page.getByText("Ravi has your <b>bag</b>.")).toBeVisible();
  await page.goBack();
  await expect(button(page, "Lost item")).toContainText("Open");

  await button(page, "General chat").click();
  await write(page, "Your message", "Can I get an invoice?");
  await expect(page.getByText(/^Sent/)).toBeVisible();
  const { id } = await answer("general", "Yes, it is in your mail.");
  await staff.post(`/staff/tickets/${id}/close`);
  await expect(page.getByText("This request is closed")).toBeVisible();
  await expect(page.getByText("Yes, it is in your mail.")).toBeVisible();
  await shot("support-chat");
});
