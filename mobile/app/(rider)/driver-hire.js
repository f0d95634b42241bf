export { DriverHireScreen as default } from "@/screens/booking/driver-hire-screen";
