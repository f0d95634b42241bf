export { DetailsScreen as default } from "@/screens/profile/details-screen";
