import * as z from "zod";

export const idParams = z.object({ id: z.guid().toLowerCase() });

export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);
export const point = z.object({ lat: latitude, lng: longitude });
export const place = point.extend({ label: z.string() });

/** `12.97,77.59` in a query. */
export const pointText = z
  .string("input:point")
  .regex(/^\s*-?\d+(\.\d+)?\s*,\s*-?\d+(\.\d+)?\s*$/, "input:point")
  .transform((text) => {
    const [lat, lng] = text.split(",").map(Number);
    return { lat, lng };
  })
  .pipe(point);

/** Restores an offset's "+", which a query string decodes to a space, and adds omitted seconds. */
const normalizeIsoTime = (text) =>
  text.replace(/ (?=\d\d:\d\d$)/, "+").replace(/T\d\d:\d\d(?=[Z+-])/, "$&:00");

/** An ISO time with its zone. One without is ambiguous, so it is refused. */
export const momentInput = z
  .string("input:moment")
  .overwrite(normalizeIsoTime)
  .check(z.iso.datetime({ offset: true, error: "input:moment" }))
  .transform((text) => new Date(text))
  .pipe(z.date().min(new Date(0), "input:moment").max(new Date("3000-01-01"), "input:moment"));

/** A time in an answer: a Date from a column, or the text of one kept in JSON. */
export const moment = z.union([z.date(), z.iso.datetime({ offset: true })]);
