import { readFileSync } from "node:fs";
import { decodePath } from "@payana/common/geo.js";
import { colors } from "@payana/common/palette.js";
import Handlebars from "handlebars";
import { findUser } from "../accounts/queries.mjs";
import { activeMap } from "../maps/activeMap.mjs";
import { findRideInFull } from "../rides/queries.mjs";
import { describeReceipt } from "./describeReceipt.mjs";
import { claimReceipt } from "./queries.mjs";
import { drawRoute } from "./routePicture.mjs";

const PICTURE_ID = "route@payana";

const layout = (file, options) =>
  Handlebars.compile(readFileSync(new URL(file, import.meta.url), "utf8"), options);
const asHtml = layout("receipt.html.mustache");
const asText = layout("receipt.txt.mustache", { noEscape: true });

async function attachmentsFor(services, { polyline }) {
  if (!polyline) return [];
  const picture = await drawRoute(decodePath(polyline), await activeMap(services));
  return [
    { filename: "route.jpg", cid: PICTURE_ID, content: picture.toString("base64"), encoding: "base64" }
  ];
}

/** Mails a ride's fare as it now stands, once for each amount. `email` is only ever a confirmed one. */
export async function mailReceipt(services, { rideId, userId, template }) {
  const { db, outbox } = services;
  const { email, language } = (await findUser(db, userId)) ?? {};
  if (!email) return;
  const ride = await findRideInFull(db, rideId);
  const receipt = describeReceipt(services, ride, language);
  const attachments = await attachmentsFor(services, ride);
  const html = asHtml({ ...receipt, colors, language, pictureId: attachments[0]?.cid });
  const values = { total: receipt.total.amount, day: receipt.day, receipt: asText(receipt) };

  await db.transaction(async (tx) => {
    if (!(await claimReceipt(tx, ride))) return;
    await outbox.mail(tx, { to: email, userId, language, template, values, extras: { html, attachments } });
  });
}
