export { DeleteAccountScreen as default } from "@/screens/profile/delete-account-screen";
