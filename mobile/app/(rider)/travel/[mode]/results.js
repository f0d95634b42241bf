export { JourneyResultsScreen as default } from "@/screens/travel/journey-results-screen";
