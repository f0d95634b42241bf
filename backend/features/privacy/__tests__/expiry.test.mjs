import { DAY, MINUTE } from "@payana/common/durations.js";
import { retention } from "@payana/common/retention.js";
import { expect, test } from "vitest";
import { useBackend } from "../../../../test/support/backend.mjs";
import { newRider } from "../../../../test/support/riders.mjs";
import { sql } from "../../../db/sql.mjs";

const backend = useBackend();

test("codes, idempotency records, failed jobs and idle sessions each last their period", async () => {
  const start = backend.clock.now().getTime();
  async function keptAfter(ms) {
    await backend.advanceTo(start + ms);
    await backend.runJob("expireData");
    return backend.db.row(sql`
      select (select count(*) from codes) as codes,
             (select count(*) from idempotency_keys) as keys,
             (select count(*) from graphile_worker.jobs where task_identifier = 'hopeless') as jobs,
             (select count(*) from sessions) as sessions`);
  }

  const rider = await newRider(backend);
  const home = { kind: "home", place: { lat: 12.97, lng: 77.59, label: "Cubbon Park" } };
  await rider.post("/me/places", home, { "idempotency-key": "home" });
  const job = await backend.services.jobs.add(backend.db, "hopeless", {});
  await backend.db.rows(sql`select graphile_worker.permanently_fail_jobs(${[job.id]})`);

  const periods = [
    [retention.codeDays, ["codes"]],
    [retention.idempotencyDays, ["keys", "jobs"]],
    [retention.idleSessionDays, ["sessions"]]
  ];
  for (const [days, kinds] of periods) {
    const [justBefore, justAfter] = [
      await keptAfter(days * DAY - MINUTE),
      await keptAfter(days * DAY + MINUTE)
    ];
    for (const kind of kinds) expect([justBefore[kind], justAfter[kind]], kind).toEqual([1, 0]);
  }
});
