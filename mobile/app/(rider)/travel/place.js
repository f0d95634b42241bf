export { LocationScreen as default } from "@/screens/travel/location-screen";
