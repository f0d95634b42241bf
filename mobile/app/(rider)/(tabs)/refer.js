export { ReferScreen as default } from "@/screens/referrals/refer-screen";
