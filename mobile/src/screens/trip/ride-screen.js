import { usePolling } from "@/hooks/use-ride";
import { ReceiptScreen } from "@/screens/receipt/receipt-screen";
import { RideFromRoute } from "./ride-from-route";
import { SearchingScreen } from "./searching-screen";
import { TripScreen } from "./trip-screen";
import { UnriddenScreen } from "./unridden-screen";

const screens = {
  searching: SearchingScreen,
  assigned: TripScreen,
  arriving: TripScreen,
  started: TripScreen,
  completed: ReceiptScreen,
  cancelled: UnriddenScreen,
  noDriver: UnriddenScreen
};

function ScreenForStatus({ ride }) {
  usePolling(ride);
  const StatusScreen = screens[ride.status];
  return <StatusScreen ride={ride} />;
}

/** A ride has one address for its whole life, so a link or a reopened app always shows it as it is now. */
export const RideScreen = () => <RideFromRoute screen={ScreenForStatus} />;
