import { Brand } from "../../components/layout/Brand.jsx";
import { Connected } from "../../components/layout/Connected.jsx";
import { createSession } from "../../services/createSession.js";
import { startPage } from "../../startPage.jsx";

const session = createSession("staff");

startPage(
  <Connected http={session.http}>
    <Brand />
  </Connected>,
  import.meta.glob("../../../../common/text/*/{common,input,ride,web/ui}.json")
);
