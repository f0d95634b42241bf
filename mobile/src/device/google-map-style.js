import { mapColors } from "@/design/tokens";

const paint = (featureType, elementType, color) => ({ featureType, elementType, stylers: [{ color }] });

export const googleMapStyle = [
  paint("all", "geometry", mapColors.land),
  paint("all", "labels.text.fill", mapColors.label),
  paint("all", "labels.text.stroke", mapColors.land),
  paint("poi.park", "geometry", mapColors.park),
  paint("water", "geometry", mapColors.water),
  paint("road", "geometry", mapColors.street),
  paint("road.arterial", "geometry", mapColors.road),
  paint("road.highway", "geometry", mapColors.highway),
  { elementType: "labels.icon", stylers: [{ visibility: "off" }] }
];
