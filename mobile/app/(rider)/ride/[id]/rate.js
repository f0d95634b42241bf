export { RateScreen as default } from "@/screens/receipt/rate-screen";
