import { formatMoney } from "@payana/common/money.js";
import * as z from "zod";

/** Parses a `datetime-local` value in the service's time zone. */
export const createDateTimeSchema = (clock) =>
  z.string().transform(clock.fromWallClock).pipe(z.date("input:required"));

export const formatDateTimeInput = (clock, timestamp) =>
  timestamp ? `${clock.isoDate(timestamp)}T${clock.time(timestamp)}` : "";

export const formatRupeeInput = (paise) => (paise == null ? "" : formatMoney(paise).replace("₹", ""));
