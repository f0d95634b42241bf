export { RideScreen as default } from "@/screens/trip/ride-screen";
