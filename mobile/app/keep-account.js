export { KeepAccountScreen as default } from "@/screens/profile/keep-account-screen";
