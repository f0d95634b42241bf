export { CheckoutScreen as default } from "@/screens/travel/checkout-screen";
