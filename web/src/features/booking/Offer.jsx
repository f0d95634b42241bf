import { Loading } from "../../components/ui/Loading.jsx";
import { ConfirmBar } from "./ConfirmBar.jsx";
import { FareChoices } from "./FareChoices.jsx";
import { PromoField } from "./PromoField.jsx";

export function Offer({ plan, fares }) {
  if (!fares.estimate) return <Loading />;
  return (
    <>
      <FareChoices plan={plan} fares={fares} />
      <PromoField fare={fares.outdated ? null : fares.chosen} />
      <ConfirmBar plan={plan} fares={fares} />
    </>
  );
}
