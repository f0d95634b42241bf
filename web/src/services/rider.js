import { accountsApi } from "@payana/common/api/accounts.js";
import { placesApi } from "@payana/common/api/places.js";
import { privacyApi } from "@payana/common/api/privacy.js";
import { ridesApi } from "@payana/common/api/rides.js";
import { createSession } from "./createSession.js";

export const rider = createSession("rider");

export const accounts = accountsApi(rider.http);
export const places = placesApi(rider.http);
export const privacy = privacyApi(rider.http);
export const rides = ridesApi(rider.http);
