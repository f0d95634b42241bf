import { assignments, columnsAndValues, sql } from "../../db/sql.mjs";
import { pageClause } from "../../http/paging.mjs";

const askedSince = (reason, moment) =>
  sql`exists (select from ride_questions where ride_id = rides.id and reason = ${reason} and asked_at > ${moment})`;

export const findUnasked = (db, rideIds, reason, since) =>
  db.rows(sql`select id from rides where id = any(${rideIds}) and not ${askedSince(reason, since)}`);

/** A rough sieve, at one index probe a trip: cars within `degrees` of where they were `then`. */
export const findUnmovedRides = (db, { then, degrees, unaskedSince }) =>
  db.rows(sql`
    select rides.id, kind, booking_type, pickup, destination
    from ride_progress
    join rides on rides.id = ride_id
    join driver_positions position using (driver_id)
    cross join lateral (
      select lat, lng from ride_fixes where ride_id = rides.id and at <= ${then} order by at desc limit 1) earlier
    where status = 'started' and booking_type = 'city' and position.at > ${then}
      and abs(position.lat - earlier.lat) < ${degrees} and abs(position.lng - earlier.lng) < ${degrees}
      and not ${askedSince("standingStill", unaskedSince)}`);

export const findFixesSince = (db, rideId, since) =>
  db.rows(sql`select lat, lng, at from ride_fixes where ride_id = ${rideId} and at >= ${since} order by at`);

export const findLastFixes = async (db, rideId, count) =>
  (
    await db.rows(
      sql`select lat, lng, accuracy from ride_fixes where ride_id = ${rideId} order by at desc limit ${count}`
    )
  ).reverse();

export const insertQuestion = (tx, question) =>
  tx.row(sql`insert into ride_questions ${columnsAndValues(question)} returning id`);

export const findQuestion = (db, id) => db.row(sql`select * from ride_questions where id = ${id}`);

export const findOpenQuestion = (db, userId, since) =>
  db.row(sql`
    select *, ride_id as booking_id from ride_questions
    where user_id = ${userId} and asked_at > ${since} and answered_at is null order by asked_at desc limit 1`);

/** One answer serves all that was asked on a ride. */
export const saveAnswer = (tx, rideId, answer) =>
  tx.row(
    sql`update ride_questions set ${assignments(answer)} where ride_id = ${rideId} and answered_at is null`
  );

export const listSilences = (db, askedBy, cursor) =>
  db.rows(sql`
    select question.*, ride_id as booking_id, driver_id, driver,
      json_build_object('name', name, 'phone', phone, 'email', email) as rider
    from ride_questions question join rides on rides.id = ride_id join users on users.id = question.user_id
    where answered_at is null and asked_at <= ${askedBy}
    ${pageClause("asked_at", "question.id", { cursor, ascending: true })}`);

export const exportQuestions = (db, userId) =>
  db.rows(sql`
    select ride_id as booking_id, reason, asked_at, answered_at, ok from ride_questions
    where user_id = ${userId} order by asked_at`);
