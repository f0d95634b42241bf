import { Connected } from "../../components/layout/Connected.jsx";
import { startPage } from "../../startPage.jsx";
import { session } from "./api.js";
import { Desk } from "./shell/Desk.jsx";

startPage(
  <Connected http={session.http}>
    <Desk />
  </Connected>,
  import.meta.glob([
    "../../../../common/text/*/{common,input,ride}.json",
    "../../../../common/text/*/web/{ui,pages/myBookings,staff/*}.json"
  ])
);
