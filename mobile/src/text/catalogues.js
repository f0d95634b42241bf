export const catalogues = {
  app: { en: require("@payana/common/text/en/app.json"), hi: require("@payana/common/text/hi/app.json") },
  booking: {
    en: require("@payana/common/text/en/booking.json"),
    hi: require("@payana/common/text/hi/booking.json")
  },
  bookings: {
    en: require("@payana/common/text/en/bookings.json"),
    hi: require("@payana/common/text/hi/bookings.json")
  },
  common: {
    en: require("@payana/common/text/en/common.json"),
    hi: require("@payana/common/text/hi/common.json")
  },
  hotels: {
    en: require("@payana/common/text/en/hotels.json"),
    hi: require("@payana/common/text/hi/hotels.json")
  },
  input: {
    en: require("@payana/common/text/en/input.json"),
    hi: require("@payana/common/text/hi/input.json")
  },
  places: {
    en: require("@payana/common/text/en/places.json"),
    hi: require("@payana/common/text/hi/places.json")
  },
  profile: {
    en: require("@payana/common/text/en/profile.json"),
    hi: require("@payana/common/text/hi/profile.json")
  },
  referrals: {
    en: require("@payana/common/text/en/referrals.json"),
    hi: require("@payana/common/text/hi/referrals.json")
  },
  ride: { en: require("@payana/common/text/en/ride.json"), hi: require("@payana/common/text/hi/ride.json") },
  safety: {
    en: require("@payana/common/text/en/safety.json"),
    hi: require("@payana/common/text/hi/safety.json")
  },
  signIn: {
    en: require("@payana/common/text/en/signIn.json"),
    hi: require("@payana/common/text/hi/signIn.json")
  },
  support: {
    en: require("@payana/common/text/en/support.json"),
    hi: require("@payana/common/text/hi/support.json")
  },
  travel: {
    en: require("@payana/common/text/en/travel.json"),
    hi: require("@payana/common/text/hi/travel.json")
  },
  trip: { en: require("@payana/common/text/en/trip.json"), hi: require("@payana/common/text/hi/trip.json") }
};
