import { CalendarCheck, ReceiptIndianRupee, ShieldCheck } from "lucide-react";
import { useTranslation } from "react-i18next";
import { IconDisc } from "../ui/Badge.jsx";

const icons = { fare: ReceiptIndianRupee, safety: ShieldCheck, cancelling: CalendarCheck };

export function Promises() {
  const { t } = useTranslation("site");
  return (
    <ul className="stack">
      {Object.entries(icons).map(([promise, icon]) => (
        <li key={promise} className="row">
          <IconDisc icon={icon} />
          <div>
            <strong>{t(`promises.${promise}.title`)}</strong>
            <p className="muted small">{t(`promises.${promise}.text`)}</p>
          </div>
        </li>
      ))}
    </ul>
  );
}
