export { TravelBookingScreen as default } from "@/screens/travel/travel-booking-screen";
