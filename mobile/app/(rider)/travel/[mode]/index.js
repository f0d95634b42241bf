export { JourneySearchScreen as default } from "@/screens/travel/journey-search-screen";
