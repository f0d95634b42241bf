import { startPage } from "../../startPage.jsx";
import { SharedTripPage } from "./SharedTripPage.jsx";

// A link copied from a message often brings the sentence's full stop along.
const [token] = /^[\w-]*/.exec(location.pathname.split("/")[2] ?? "");

startPage(
  <SharedTripPage token={token} />,
  import.meta.glob("../../../../common/text/*/{common,ride,web/ui,web/sharedTrip}.json")
);
