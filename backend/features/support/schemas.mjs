import { commentInput, optionalInput } from "@payana/common/inputs.js";
import { reportForm, ticketTypes } from "@payana/common/support.js";
import * as z from "zod";
import { cursorInput } from "../../http/paging.mjs";
import { idParams, moment, point } from "../../http/schemas.mjs";
import { messageFrom } from "../chat/thread.mjs";
import { position, tripOutline } from "../sharing/schemas.mjs";

const { id } = idParams.shape;
const status = z.enum(["open", "closed"]);
const optionalText = reportForm.shape.text;

export const phonePosition = point.extend({
  ageSeconds: z.number().min(0).max(1e8).default(0).describe("Since the GPS fix")
});

export const ticketBody = z.discriminatedUnion("type", [
  // A faulty position or booking must not cost a rider the emergency itself.
  z.object({
    type: z.literal("emergency"),
    text: optionalText,
    bookingId: id.nullish().catch(null),
    position: phonePosition.nullish().catch(null)
  }),
  z.object({
    type: z.literal("identityReport"),
    text: optionalText,
    bookingId: id,
    driverId: optionalInput(id).describe("The driver whom the rider was shown")
  }),
  z.object({ type: z.enum(["lostItem", "fareQuestion"]), text: commentInput, bookingId: id }),
  z.object({ type: z.enum(["general", "feedback"]), text: commentInput, bookingId: optionalInput(id) })
]);

export const ticketSummary = z.object({
  id: z.string(),
  userId: z.string(),
  reference: z.string(),
  type: z.enum(ticketTypes),
  status,
  text: z.string(),
  bookingId: z.string().nullable(),
  awaitsStaff: z.boolean(),
  unreadByRider: z.boolean(),
  createdAt: moment,
  closedAt: moment.nullable()
});

export const ticket = ticketSummary.extend({
  clientKey: z.string().nullable(),
  replies: z.array(messageFrom(["rider", "staff"])),
  acknowledgedAt: moment.nullable().describe("When staff took up an emergency"),
  contactsTold: z.int().describe("How many trusted contacts were sent an emergency's link")
});

export const queueQuery = z.object({ status: status.default("open"), cursor: cursorInput });

export const rider = z.object({
  name: z.string().nullable(),
  phone: z.string().nullable(),
  email: z.string().nullable()
});

export const scene = z.object({
  rider,
  driver: z
    .object({
      id: z.string(),
      name: z.string(),
      phone: z.string(),
      photoUrl: z.string(),
      rating: z.number().nullable(),
      faceVerifiedAt: moment.nullable(),
      vehicle: z.object({ plate: z.string(), model: z.string() }).nullable(),
      suspendedByStaff: z.boolean()
    })
    .nullable(),
  trip: tripOutline.extend({ reference: z.string() }).nullable(),
  position: position.nullable()
});

export const staffTicket = ticket.extend(scene.shape);
