export { PinScreen as default } from "@/screens/places/pin-screen";
