export { StopsScreen as default } from "@/screens/booking/stops-screen";
