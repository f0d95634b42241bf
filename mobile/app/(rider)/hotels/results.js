export { HotelResultsScreen as default } from "@/screens/hotels/hotel-results-screen";
