export { PlaceSearchScreen as default } from "@/screens/places/place-search-screen";
