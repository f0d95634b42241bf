export { HomeSafeScreen as default } from "@/screens/safety/home-safe-screen";
