import { MINUTE } from "@payana/common/durations.js";
import { limits } from "@payana/common/limits.js";
import { expect, test } from "vitest";
import { useBackend } from "../../../../test/support/backend.mjs";
import { race, times } from "../../../../test/support/caller.mjs";
import { newRider } from "../../../../test/support/riders.mjs";
import { bookRide, kmSouth } from "../../../../test/support/rides.mjs";

const backend = useBackend();

const placeAt = (km, label) => ({ ...kmSouth(km), label });
const save = (rider, kind, place, name) => rider.post("/me/places", { kind, place, name });

test("Home and Work come first and once each, and other places need a name", async () => {
  const rider = await newRider(backend);
  const gym = await save(rider, "other", placeAt(1, "Richmond Road"), "Gym");
  await save(rider, "work", placeAt(2, "Lalbagh"));
  await Promise.all(times(3, () => save(rider, "home", placeAt(3, "Jayanagar"))));
  await rider.patch(`/me/places/${gym.id}`, { name: "Pool" });
  await expect(save(rider, "other", placeAt(4, "BTM"), " ")).rejects.toHaveProperty("fields.name");

  expect((await rider.get("/me/places")).saved).toMatchObject([
    { kind: "home", name: null },
    { kind: "work" },
    { name: "Pool", place: gym.place }
  ]);
});

test("a place is its rider's alone, and there is a limit", async () => {
  const [rider, other] = [await newRider(backend), await newRider(backend)];
  const { won, lost } = await race(
    times(limits.savedPlaces + 1, (km) => save(rider, "other", placeAt(km, "Hosur Road"), `Stop ${km}`))
  );
  expect(lost).toMatchObject([{ code: "tooManyPlaces" }]);

  const path = `/me/places/${won[0].id}`;
  await expect(other.patch(path, { name: "Mine" })).rejects.toMatchObject({ status: 404 });
  await expect(other.delete(path)).rejects.toMatchObject({ status: 404 });
  await rider.delete(path);
  expect((await rider.get("/me/places")).saved).toHaveLength(limits.savedPlaces - 1);
});

test("recent destinations come newest first, once each, without saved places", async () => {
  const rider = await newRider(backend);
  await save(rider, "home", placeAt(3, "Jayanagar"));
  for (const [km, destinationLabel] of [
    [5, "Nexus Mall"],
    [9, "Apollo Hospital"],
    [3.02, "4th Block"],
    [5.2, "Nexus Mall"]
  ]) {
    const ride = await bookRide(rider, { destination: kmSouth(km) }, { destinationLabel });
    await rider.post(`/bookings/${ride.id}/cancel`);
    await backend.advance(MINUTE);
  }
  expect((await rider.get("/me/places")).recent.map(({ label }) => label)).toEqual([
    "Nexus Mall",
    "Apollo Hospital"
  ]);
});
