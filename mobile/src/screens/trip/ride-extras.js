export { PastRideHelp, SosButton, TripActions } from "@/screens/safety/ride-controls";
