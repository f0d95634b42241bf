export { HotelSearchScreen as default } from "@/screens/hotels/hotel-search-screen";
