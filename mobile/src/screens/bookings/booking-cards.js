import { TravelBookingCard } from "@/screens/travel/travel-booking-card";
import { RideCard } from "./ride-card";

/** The card for each `kind` of booking. A card takes `booking`, and opens its own detail screen. */
export const bookingCards = {
  taxi: RideCard,
  driverHire: RideCard,
  travel: TravelBookingCard
};
