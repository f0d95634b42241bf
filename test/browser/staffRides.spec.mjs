import { after, DAY } from "@payana/common/durations.js";
import { newDriver } from "../support/drivers.mjs";
import { bookRide, kmSouth, mgRoad, takeRide } from "../support/rides.mjs";
import { newStaff } from "../support/staff.mjs";
import { test } from "./support/desk.mjs";
import { expect } from "./support/fixtures.mjs";

test("assigning a driver to a scheduled ride appears in its timeline", async ({
  backend,
  openDesk,
  rider
}) => {
  const { reference } = await bookRide(rider, { scheduledAt: after(backend.clock.now(), DAY) });
  await newDriver(backend, { at: kmSouth(2), name: "Imran Pasha" });
  const desk = await openDesk(await newStaff(backend, "support"), "/unassigned");

  await desk.clickRowButton(reference);
  await desk.expectText("Imran Pasha");
  await desk.takeScreenshot("assign");
  await desk.clickButtons("Assign");

  await expect(desk.activeView.getByRole("list").last().getByRole("listitem")).toHaveText([
    /^Booked by the rider/,
    /^Assigned by staff/
  ]);
});

test("a stuck ride is ended and its fare lowered", async ({ backend, openDesk, rider }) => {
  const { ride, driver } = await takeRide(backend, rider, { until: "started" });
  await driver.drive([mgRoad, kmSouth(5)], 25);
  await rider.post(`/bookings/${ride.id}/ended`);
  const desk = await openDesk(await newStaff(backend, "support"), "/stuck");

  await desk.clickRowButton("Reported ended");
  await desk.clickButtons("End trip", "End and bill it");
  await expect(desk.getRow("Total")).toContainText("₹160");
  await desk.clickButtons("Lower fare");
  await desk.fillFields({ "New fare": "₹150" });
  await desk.clickButtons("Save the new fare");

  await expect(desk.getRow("Total")).toContainText("₹150");
  await desk.checkAccessibility("ride");
});

test("a driver suspended from a ride is reinstated from the list of suspensions", async ({
  backend,
  openDesk,
  rider
}) => {
  const { ride } = await takeRide(backend, rider, { until: "assigned" });
  const desk = await openDesk(await newStaff(backend, "support"), "/bookings");
  await desk.clickRowButton(ride.reference);
  await desk.clickButtons("Suspend driver", "Yes, suspend");
  await desk.expectText("Driver taken off");
  await desk.clickButtons("Close");

  await desk.openSection("Suspended drivers");
  await desk.expectText("Ravi Kumar");
  await desk.takeScreenshot("suspensions");
  await desk.clickButtons("Reinstate driver", "Yes, reinstate");

  await desk.expectText("No driver is suspended");
});
