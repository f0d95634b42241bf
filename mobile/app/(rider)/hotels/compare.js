export { CompareScreen as default } from "@/screens/hotels/compare-screen";
