import { Brand } from "../../components/layout/Brand.jsx";
import { startPage } from "../../startPage.jsx";

startPage(<Brand />, import.meta.glob("../../../../common/text/*/{common,ride,web/ui}.json"));
