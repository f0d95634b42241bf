import { MINUTE } from "@payana/common/durations.js";
import { limits } from "@payana/common/limits.js";
import { newRider } from "../support/riders.mjs";
import { kmSouth, mgRoad, takeRide } from "../support/rides.mjs";
import { newRiderWithContact, raiseSos } from "../support/safety.mjs";
import { newStaff } from "../support/staff.mjs";
import { test } from "./support/desk.mjs";
import { expect } from "./support/fixtures.mjs";
import { press } from "./support/travel.mjs";
import { enterCode } from "./support/website.mjs";

test("a member signs in by emailed code and sees only the sections of their role", async ({
  backend,
  openDesk
}) => {
  const { email } = (await newStaff(backend, "support")).member;
  // newStaff requested a code, so the resend interval must elapse first.
  await backend.advance(MINUTE);
  const desk = await openDesk();

  await expect(desk.page.getByLabel("Email")).toBeFocused();
  await desk.takeScreenshot("sign-in");
  await desk.page.keyboard.type(`${email}\n`);
  await enterCode(desk.page, backend, email);

  await desk.expectText("No open emergencies");
  await expect(desk.getNavLink("Withdrawals")).toHaveCount(0);
});

test("an SOS in the app reaches the desk, and the rider sees it acknowledged", async ({
  backend,
  openApp,
  openDesk
}) => {
  const rider = await newRiderWithContact(backend);
  const { ride } = await takeRide(backend, rider, { until: "started" });
  const app = await openApp({ rider, at: mgRoad, path: `/ride/${ride.id}` });
  const desk = await openDesk(await newStaff(backend, "support"), "/holidays");
  await desk.clickButtons("Add a holiday");
  await desk.fillFields({ Holiday: "Unsaved input" });
  expect(await desk.getToneCount()).toBe(0);

  await press(app, "SOS");
  await press(app, "Send SOS");
  const drawer = desk.page.getByRole("dialog", { name: /^Emergency/ });
  await expect(drawer).toContainText(/SOS pressed.*Asha Rao.*Ravi Kumar.*KA 01 AB 1234.*Amma/);
  // Keystrokes meant for the covered form must not dismiss or acknowledge the emergency.
  await desk.page.keyboard.type(" \n");
  await expect(drawer.getByTestId(/map-(person|car)/)).toBeVisible();
  await expect.poll(desk.getToneCount).toBeGreaterThan(0);
  await expect(desk.page).toHaveTitle(/1 emergency is waiting/);
  await desk.checkAccessibility("emergency");

  await press(drawer, "Acknowledge");
  await expect(app.getByText("Our safety team is on it").filter({ visible: true })).toBeVisible();
  await press(drawer, "Close emergency");
  await press(drawer, "Yes, close it");
  await expect(desk.activeView.getByLabel("Holiday")).toHaveValue("Unsaved input");
});

test("an emergency arrives by polling when the socket is unavailable", async ({
  backend,
  context,
  openDesk,
  rider
}) => {
  await context.routeWebSocket(/socket/, (socket) => socket.close());
  await context.clock.install();
  const desk = await openDesk(await newStaff(backend, "support"));
  await desk.expectText("No open emergencies");

  await raiseSos(rider);
  await context.clock.fastForward(MINUTE);

  await desk.expectText("No position has come in");
});

test("the desk warns when it cannot fetch emergencies", async ({ backend, context, openDesk }) => {
  await context.route("**/api/staff/emergencies", (route) => route.abort());

  const desk = await openDesk(await newStaff(backend, "support"), "/tickets");

  await desk.expectText("New emergencies can't reach this desk");
});

test("an unanswered ride-watch question is announced on any page", async ({ backend, openDesk, rider }) => {
  const { ride, driver } = await takeRide(backend, rider, { until: "started" });
  await driver.drive([mgRoad, kmSouth(2)], 5);
  await driver.act(ride, "complete");
  const desk = await openDesk(await newStaff(backend, "support"), "/today");
  await desk.expectText("The median gap was");

  await backend.advance(limits.answerMinutes * MINUTE);

  await expect(desk.page).toHaveTitle(/1 rider has not answered/);
  await desk.checkAccessibility("today");
  await desk.page.getByRole("link", { name: "Respond" }).click();
  await desk.expectText("Trip ended far from its destination");
  await desk.expectText(/The trip ended at 12\.957\d*,77\.6068/);
  await desk.takeScreenshot("ride-watch");
  await desk.clickButtons("Rider is OK");
  await expect(desk.page).toHaveTitle(/^Emergencies/);
});

test("a support chat runs both ways and renders markup as text", async ({ backend, openApp, openDesk }) => {
  const rider = await newRider(backend, { name: "<img src=x> Asha" });
  const app = await openApp({ rider, path: "/support-chat" });
  const desk = await openDesk(await newStaff(backend, "support"), "/tickets");
  async function sendRiderMessage(text) {
    await app.getByRole("textbox", { name: "Your message" }).fill(text);
    await press(app, "Send");
  }

  await sendRiderMessage("Is <b>GST</b> included?");
  await desk.clickRowButton("<img src=x> Asha");
  await expect(desk.activeView.getByRole("log")).toContainText("Is <b>GST</b> included?");
  await desk.fillFields({ "Reply to the rider": "Yes, <i>every</i> fare includes tax." });
  await desk.page.keyboard.press("Control+Enter");
  await expect(app.getByText("Yes, <i>every</i> fare includes tax.")).toBeVisible();
  await sendRiderMessage("Thank you");
  await desk.expectText("Thank you");
  await desk.checkAccessibility("chat");

  await desk.clickButtons("Close ticket", "Yes, close it");
  await expect(app.getByText("This request is closed")).toBeVisible();
});
