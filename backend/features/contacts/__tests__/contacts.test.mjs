import { expect, test } from "vitest";
import { useBackend } from "../../../../test/support/backend.mjs";
import { race, times } from "../../../../test/support/caller.mjs";
import { newPhone, newRider } from "../../../../test/support/riders.mjs";

const backend = useBackend();

test("a rider keeps up to five other people, each once however the number is typed", async () => {
  const [rider, stranger] = [await newRider(backend), await newRider(backend)];
  const add = (phone) => rider.post("/me/contacts", { name: "Meera", phone });

  const meera = await add("091234-56789");
  expect(meera.phone).toBe("+919123456789");
  await expect(add("+91 91234 56789")).rejects.toMatchObject({ code: "alreadyContact" });
  await expect(add(rider.user.phone)).rejects.toMatchObject({ code: "ownNumber" });

  const { won, lost } = await race(times(6, () => add(newPhone())));
  expect(won).toHaveLength(4);
  expect(lost).toMatchObject([{ code: "tooManyContacts" }, { code: "tooManyContacts" }]);

  await expect(stranger.delete(`/me/contacts/${meera.id}`)).rejects.toMatchObject({ status: 404 });
  await rider.delete(`/me/contacts/${meera.id}`);
  expect((await rider.get("/me/contacts")).contacts).toHaveLength(4);
});
