export { TaxiScreen as default } from "@/screens/booking/taxi-screen";
