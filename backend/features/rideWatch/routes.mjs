import { before, HOUR, MINUTE } from "@payana/common/durations.js";
import { limits } from "@payana/common/limits.js";
import { rolesFor } from "@payana/common/staff.js";
import { watchReasons } from "@payana/common/support.js";
import * as z from "zod";
import { pageQuery, toPage } from "../../http/paging.mjs";
import { route } from "../../http/route.mjs";
import { idParams, moment } from "../../http/schemas.mjs";
import { found } from "../../refusal.mjs";
import { audit } from "../staff/audit.mjs";
import { scene } from "../support/schemas.mjs";
import { sceneOf } from "../support/views.mjs";
import { findOpenQuestion, findQuestion, listSilences } from "./queries.mjs";
import { answer } from "./questions.mjs";

const WORTH_ASKING = 6 * HOUR;

const roles = rolesFor.support;
const question = z.object({
  id: z.string(),
  reason: z.enum(watchReasons),
  bookingId: z.string(),
  askedAt: moment
});
const answering = {
  params: idParams,
  body: z.object({ ok: z.boolean().describe("False raises an emergency") })
};

export function addRideWatchRoutes(api, services) {
  const { clock, db } = services;

  api.get(
    "/me/ride-watch",
    route("rider", 'The unanswered "Are you OK?"', { gives: z.object({ question: question.nullable() }) }),
    async ({ actor }) => ({
      question: await findOpenQuestion(db, actor.id, before(clock.now(), WORTH_ASKING))
    })
  );

  api.post(
    "/me/ride-watch/:id/answer",
    route("rider", 'Answer "Are you OK?"', { ...answering, rateLimit: false }),
    async ({ actor, params, body }) => {
      const asked = await findQuestion(db, params.id);
      found(asked?.userId === actor.id);
      return db.transaction((tx) => answer(services, tx, asked, { ...body, by: "rider" }));
    }
  );

  api.get(
    "/staff/ride-watch",
    route("staff", "A page of questions that riders have left unanswered, oldest first", {
      roles,
      querystring: pageQuery,
      gives: z.object({ questions: z.array(question.extend(scene.shape)), next: z.string().nullable() })
    }),
    async ({ query }) => {
      const askedBy = before(clock.now(), limits.answerMinutes * MINUTE);
      const { items, next } = toPage(await listSilences(db, askedBy, query.cursor), "askedAt");
      const withScene = async (item) => ({ ...item, ...(await sceneOf(services, item)) });
      return { questions: await Promise.all(items.map(withScene)), next };
    }
  );

  api.post(
    "/staff/ride-watch/:id/answer",
    route("staff", "Answer for a rider, after phoning them", { ...answering, roles }),
    ({ actor, params, body }) =>
      db.transaction(async (tx) => {
        const asked = found(await findQuestion(tx, params.id));
        await audit(services, tx, actor, "answerRideWatch", asked.rideId, body);
        return answer(services, tx, asked, { ...body, by: "staff" });
      })
  );
}
