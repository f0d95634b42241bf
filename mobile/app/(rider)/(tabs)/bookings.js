export { BookingsScreen as default } from "@/screens/bookings/bookings-screen";
