export { SharedTripScreen as default } from "@/screens/safety/shared-trip-screen";
