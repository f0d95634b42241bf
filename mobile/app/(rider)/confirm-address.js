export { ConfirmAddressScreen as default } from "@/screens/sign-in/confirm-address-screen";
