import { Connected } from "./components/layout/Connected.jsx";
import { Site } from "./routes/Site.jsx";
import { rider } from "./services/rider.js";
import { startPage } from "./startPage.jsx";

startPage(
  <Connected http={rider.http}>
    <Site />
  </Connected>,
  import.meta.glob("../../common/text/*/{common,input,ride,web/ui,web/site}.json")
);
