import { pages } from "@payana/common/pages.js";
import { lazyNamed } from "../components/lazyNamed.js";
import { BookingPage } from "../features/booking/BookingPage.jsx";
import { addText } from "../services/i18n.js";

const catalogues = import.meta.glob("../../../common/text/*/web/pages/*.json");

/** A page whose code and text are fetched when it is first opened. */
const later = (name, namespace, load) =>
  lazyNamed(name, async () => (await Promise.all([load(), addText(catalogues, namespace)]))[0]);

export const pageAt = {
  [pages.book]: BookingPage,
  [pages.bookings]: later(
    "BookingsPage",
    "myBookings",
    () => import("../features/myBookings/BookingsPage.jsx")
  ),
  [pages.ride]: later("RidePage", "myBookings", () => import("../features/myBookings/RidePage.jsx")),
  [pages.fares]: later("FaresPage", "fares", () => import("../features/fares/FaresPage.jsx")),
  [pages.support]: later("SupportPage", "support", () => import("../features/support/SupportPage.jsx")),
  [pages.privacy]: later("PrivacyPage", "privacy", () => import("../features/privacy/PrivacyPage.jsx")),
  [pages.referral]: later("ReferralPage", "referral", () => import("../features/referral/ReferralPage.jsx"))
};
