import { before } from "@payana/common/durations.js";
import { createServiceTime } from "@payana/common/time.js";
import fc from "fast-check";
import { expect, test } from "vitest";
import { supportAt } from "../hours.mjs";

const calendar = {
  time: createServiceTime({ utcOffsetMinutes: 330 }),
  holidays: [{ day: "2027-01-26", name: "Republic Day" }]
};

test.each([
  ["Monday, a minute early", "2027-01-11T04:29Z", "2027-01-11T04:30Z"],
  ["Monday at opening", "2027-01-11T04:30Z", null],
  ["Monday's last second", "2027-01-11T12:29:59Z", null],
  ["Monday at closing", "2027-01-11T12:30Z", "2027-01-12T04:30Z"],
  ["Saturday noon", "2027-01-16T06:30Z", "2027-01-18T04:30Z"],
  ["a holiday", "2027-01-26T06:30Z", "2027-01-27T04:30Z"],
  ["a holiday's eve", "2027-01-25T13:00Z", "2027-01-27T04:30Z"]
])("%s", (_, now, opensAt) => {
  expect(supportAt(new Date(now), calendar)).toMatchObject({
    open: !opensAt,
    opensAt: opensAt && new Date(opensAt)
  });
});

test("the next opening is the first open moment", () => {
  const moments = fc.date({ min: new Date("2027-01-01"), max: new Date("2027-03-01"), noInvalidDate: true });
  fc.assert(
    fc.property(moments, (now) => {
      const { opensAt } = supportAt(now, calendar);
      fc.pre(opensAt !== null);
      return (
        opensAt > now && supportAt(opensAt, calendar).open && !supportAt(before(opensAt, 1), calendar).open
      );
    })
  );
});
