export { SosScreen as default } from "@/screens/safety/sos-screen";
