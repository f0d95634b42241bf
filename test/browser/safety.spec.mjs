import { MINUTE } from "@payana/common/durations.js";
import { movedBy } from "@payana/common/geo.js";
import { newRider } from "../support/riders.mjs";
import { kmSouth, mgRoad, reread, takeRide } from "../support/rides.mjs";
import { followLink, newRiderWithContact, textsTo } from "../support/safety.mjs";
import { newStaff } from "../support/staff.mjs";
import { expect, expectAccessible, sharedText, test } from "./support/fixtures.mjs";

const MARKUP = "<img src=x onerror=alert(1)>";
const tap = (page, name) => page.getByRole("button", { name, exact: true }).click();
const see = (page, text) => expect(page.getByText(text).filter({ visible: true })).toBeVisible();

async function openTrip({ backend, openApp }, { at, ...options }) {
  const rider = await newRiderWithContact(backend);
  const { ride, driver } = await takeRide(backend, rider, options);
  return { rider, ride, driver, page: await openApp({ rider, at, path: `/ride/${ride.id}` }) };
}

test("acceptance 7: Share gives a link with the live marker, which shows Trip ended after completion", async ({
  backend,
  context,
  openApp,
  shot
}) => {
  const { page, ride, driver } = await openTrip(
    { backend, openApp },
    { until: "started", name: `Ravi ${MARKUP}` }
  );
  await tap(page, "Share trip");
  await see(page, "Your trip is shared");
  await shot("trip-shared");
  await tap(page, "View or stop");
  await see(page.frameLocator("iframe"), `Ravi ${MARKUP}`);
  await shot("share-preview");

  const stopped = await sharedText(page);
  await tap(page, "Stop sharing");
  await tap(page, "Share a new link");
  await expect.poll(() => sharedText(page)).not.toBe(stopped);
  expect(await followLink(backend, stopped)).toEqual({ ended: true });

  const [link] = /http\S+/.exec(await sharedText(page));
  const family = await context.newPage();
  await family.goto(link);
  await see(family, "KA 01 AB 1234");
  await expect(family.getByTestId("map-car")).toBeVisible();
  await driver.act(ride, "complete");
  await see(family, "Trip ended");
  await expect(family.getByText("KA 01 AB 1234")).toBeHidden();
});

test("an SOS with no signal offers an SMS, outlives a restart, and is delivered when the signal returns", async ({
  backend,
  context,
  openApp,
  shot
}) => {
  const { page, rider, ride } = await openTrip({ backend, openApp }, { until: "started", at: mgRoad });
  await tap(page, "SOS");
  await see(page, "texts your trusted contact");
  await expectAccessible(page);
  await shot("sos");

  await page.route("**/api/**", (route) => route.abort());
  await tap(page, "Send SOS");
  await see(page, "SOS not delivered yet");
  await page.reload();
  await see(page, "SOS not delivered yet");
  await expect(page.getByRole("button", { name: "Call 112" })).toBeEnabled();
  await tap(page, "Send an SMS for help");
  await expect.poll(() => sharedText(page)).toMatch(/^\+91\d+: SOS.*12\.9755,77\.6068.*KA 01 AB 1234/s);
  await shot("sos-offline");
  expect(await textsTo(backend, rider.contact)).toEqual([]);

  await page.unroute("**/api/**");
  await see(page, "Your SOS has reached Payana");
  const [sms] = await textsTo(backend, rider.contact);
  await backend.advance(MINUTE);
  await context.setGeolocation({ latitude: 12.96, longitude: 77.6 });
  await expect
    .poll(async () => (await followLink(backend, sms)).position)
    .toMatchObject({ lat: 12.96, source: "rider" });

  const staff = await newStaff(backend, "support");
  const { emergencies } = await staff.get("/staff/emergencies");
  expect(emergencies).toMatchObject([{ bookingId: ride.id }]);
  await staff.post(`/staff/emergencies/${emergencies[0].id}/acknowledge`);
  await see(page, "Our safety team is on it");
  await shot("sos-acknowledged");
  await staff.post(`/staff/tickets/${emergencies[0].id}/close`);
  await see(page, "Our team has closed your emergency");
});

test("chat shows a badge, never doubles a resend, keeps markup as text, and is read-only afterwards", async ({
  backend,
  openApp,
  shot
}) => {
  const { page, rider, ride, driver } = await openTrip({ backend, openApp }, { until: "arriving" });
  const thread = `/driver/bookings/${ride.id}/messages`;
  await driver.post(thread, { text: MARKUP });
  await tap(page, "Message (1)");
  await see(page, MARKUP);
  await tap(page, "I'm at the pickup");
  await see(page, "Sent · 12:00");

  await page.route("**/messages", (route) => route.abort());
  await page.getByRole("textbox", { name: "Your message" }).fill("Gate 2, by the tea stall");
  await tap(page, "Send");
  await see(page, "Not sent");
  await expectAccessible(page);
  await shot("chat");
  await page.unroute("**/messages");

  const loseAnswer = (route) => route.fetch().then(() => route.abort());
  await page.route("**/messages", (route) =>
    route.request().method() === "POST" ? loseAnswer(route) : route.continue()
  );
  await page.getByRole("button", { name: /Not sent/ }).click();
  await expect(page.getByText("Sent · 12:00")).toHaveCount(2);
  await see(page, "Gate 2, by the tea stall");
  expect((await driver.get(thread)).messages).toHaveLength(3);
  expect((await reread(rider, ride)).live.flags.unreadMessages).toBe(0);

  await rider.post(`/bookings/${ride.id}/cancel`);
  await see(page, "the chat is read-only");
  await expect(page.getByRole("textbox")).toBeHidden();
});

test("reporting a driver's identity offers the police and finds another driver", async ({
  backend,
  openApp,
  shot
}) => {
  const { page } = await openTrip({ backend, openApp }, { until: "arriving" });
  await shot("trip-actions");
  await tap(page, "Report identity");
  await shot("report");
  await tap(page, "Report this driver");
  await see(page, "Your old OTP no longer works");
  await see(page, "Call the police on 112");
  await tap(page, "Back to your ride");
  await expect(page.getByRole("heading", { name: "Finding another driver" })).toBeVisible();
});

test("Home safe shares a night ride, and Ride watch and the check-in reach the rider without a socket", async ({
  appUrl,
  backend,
  openApp,
  page,
  shot
}) => {
  await backend.advanceTo("2027-01-11T23:00+05:30");
  await page.routeWebSocket(/socket/, (socket) => socket.close());
  const rider = await newRider(backend);
  await openApp({ rider, path: "/home-safe" });
  await page.getByRole("button", { name: "Trusted contacts" }).click();
  await tap(page, "Add a contact");
  await tap(page, "Save");
  await see(page, "Enter a 10-digit Indian mobile number.");
  await tap(page, "Choose from my contacts");
  await shot("contact-form");
  await tap(page, "Save");
  await see(page, "1 of 5");
  await shot("contacts");
  await tap(page, "Back");
  for (const name of ["Share night rides", "Expect my check-in"])
    await page.getByRole("switch", { name }).click();
  await expect
    .poll(() => rider.get("/me/home-safe"))
    .toMatchObject({ shareAtNight: true, checkInAtNight: true });
  await expectAccessible(page);
  await shot("home-safe");

  const { ride, driver } = await takeRide(backend, rider, { until: "started" });
  expect(await textsTo(backend, { phone: "+919845012345" })).toEqual([
    expect.stringContaining("Follow it live")
  ]);
  await page.goto(`${appUrl}/ride/${ride.id}`);
  await see(page, "Check in by 23:40");
  const astray = movedBy(kmSouth(2), { east: 1500 });
  await driver.drive([mgRoad, astray], 5);
  await see(page, "Your ride has left its route.");
  await shot("are-you-ok");
  await tap(page, "Yes, I'm OK");
  await expect(page.getByText("Are you OK?")).toBeHidden();

  await driver.act(ride, "complete");
  await tap(page, "No, send SOS");
  await see(page, "Your SOS has reached Payana");
  await tap(page, "Back");
  await see(page, "Home safe?");
  await shot("check-in");
  await tap(page, "I'm safe");
  await expect(page.getByText("Home safe?")).toBeHidden();
});
