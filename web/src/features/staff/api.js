import { ridesApi } from "@payana/common/api/rides.js";
import { staffApi } from "@payana/common/api/staff.js";
import { staffPayoutsApi } from "@payana/common/api/staffPayouts.js";
import { staffPricesApi } from "@payana/common/api/staffPrices.js";
import { staffRidesApi } from "@payana/common/api/staffRides.js";
import { staffSupportApi } from "@payana/common/api/staffSupport.js";
import { staffTravelApi } from "@payana/common/api/staffTravel.js";
import { createSession } from "../../services/createSession.js";

export const session = createSession("staff");

export const staff = staffApi(session.http);
export const support = staffSupportApi(session.http);
export const rides = staffRidesApi(session.http);
export const travel = staffTravelApi(session.http);
export const payouts = staffPayoutsApi(session.http);
export const prices = staffPricesApi(session.http);
export const { fareRules } = ridesApi(session.http);
