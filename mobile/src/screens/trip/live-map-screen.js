import { locateOnPath } from "@payana/common/geo.js";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import { useTranslation } from "react-i18next";
import { Banner, MapScreen } from "@/components";
import { useDriverFix } from "@/hooks/use-ride";
import { useServiceTime } from "@/hooks/use-service";
import { useRideMap } from "./use-ride-map";

const ON_ROUTE_METRES = 100;
const CLOSEST_VIEW = 1 / 8;

/** The view closes in each time the way left has halved. In between only the car moves. */
function pointsInView({ route, fit }, car) {
  if (!car) return fit;
  if (route.length < 2) return [car];
  const { offMetres, passed } = locateOnPath(route, car);
  if (offMetres > ON_ROUTE_METRES) return [car, ...route];
  const share = Math.max(CLOSEST_VIEW, 2 ** Math.ceil(Math.log2(1 - passed / route.length)));
  return route.slice(Math.floor(route.length * (1 - share)));
}

/** Follows the poll. Its children were made by a screen that does not, so React leaves them alone. */
export function LiveMapScreen({ ride, ...screen }) {
  const { t } = useTranslation("trip");
  const time = useServiceTime();
  const map = useRideMap(ride);
  const car = useDriverFix(ride);
  const banner = car?.stale && (
    <Banner tone="warning" icon={MapPinOff} text={t("stale", { time: time.time(car.at) })} />
  );

  return <MapScreen back map={{ ...map, car, fit: pointsInView(map, car) }} banner={banner} {...screen} />;
}
