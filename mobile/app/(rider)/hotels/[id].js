export { HotelScreen as default } from "@/screens/hotels/hotel-screen";
