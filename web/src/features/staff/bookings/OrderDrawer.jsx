import { formatMoney } from "@payana/common/money.js";
import { Copy } from "lucide-react";
import { useTranslation } from "react-i18next";
import { Dialog } from "../../../components/ui/Dialog.jsx";
import { useServiceTime } from "../../../hooks/useService.js";
import { StatusBadge } from "../../myBookings/StatusBadge.jsx";
import { travel } from "../api.js";
import { InstantAction } from "../components/Actions.jsx";
import { DescriptionList, DrawerSection } from "../components/Details.jsx";
import { RiderSection } from "../components/People.jsx";
import { Timeline } from "./Timeline.jsx";

export function OrderDrawer({ order, onClose }) {
  const { t } = useTranslation("deskRides");
  const clock = useServiceTime();
  const { id, fromCode, toCode, refund, waitingFor } = order;
  const steps = ["createdAt", "waitingSince", "answeredAt"]
    .filter((step) => order[step])
    .map((step) => ({ at: order[step], label: t(`order.step.${step}`) }))
    .sort((a, b) => a.at.localeCompare(b.at));

  return (
    <Dialog drawer title={order.title} onClose={onClose}>
      <div className="row wrap spread">
        <StatusBadge booking={{ ...order, kind: "travel" }} />
        {waitingFor && (
          <InstantAction
            variant="primary"
            i18nKey="deskRides:order.ask"
            onExecute={() => travel.reconcile(id)}
          />
        )}
      </div>
      <RiderSection rider={order.rider} />
      <DrawerSection title={t(`order.mode.${order.mode}`)}>
        <DescriptionList
          route={fromCode && toCode && `${fromCode} → ${toCode}`}
          starts={clock.dateTime(order.startAt)}
          ends={clock.dateTime(order.endAt)}
          people={order.passengers}
          fare={formatMoney(order.price)}
          refund={refund !== null && formatMoney(refund)}
          reference={order.reference}
          partner={order.partnerName}
          waitingFor={waitingFor && t(`order.waitingFor.${waitingFor}`)}
        />
        <InstantAction
          icon={Copy}
          i18nKey="deskRides:order.copyId"
          onExecute={() => navigator.clipboard.writeText(id)}
        />
      </DrawerSection>
      <Timeline steps={steps} />
    </Dialog>
  );
}
