import { router } from "expo-router";
import Luggage from "lucide-react-native/icons/luggage";
import MessageSquareHeart from "lucide-react-native/icons/message-square-heart";
import MessagesSquare from "lucide-react-native/icons/messages-square";
import ReceiptIndianRupee from "lucide-react-native/icons/receipt-indian-rupee";
import ShieldAlert from "lucide-react-native/icons/shield-alert";
import Siren from "lucide-react-native/icons/siren";
import { useTranslation } from "react-i18next";
import { Badge, Card, ListRow, Text } from "@/components";
import { useServiceTime } from "@/hooks/use-service";

export const ticketLooks = {
  emergency: { icon: Siren, tone: "danger" },
  general: { icon: MessagesSquare },
  feedback: { icon: MessageSquareHeart },
  identityReport: { icon: ShieldAlert, tone: "warning" },
  lostItem: { icon: Luggage, tone: "lavender" },
  fareQuestion: { icon: ReceiptIndianRupee, tone: "lavender" }
};

const stateTones = { replied: "success", open: "cyan", closed: "muted" };

export function TicketCard({ ticket: { id, type, text, status, unreadByRider, createdAt } }) {
  const { t } = useTranslation("support");
  const time = useServiceTime();
  const state = unreadByRider ? "replied" : status;
  return (
    <Card onPress={() => router.push(`/tickets/${id}`)}>
      <ListRow
        {...ticketLooks[type]}
        title={t(`type.${type}`)}
        subtitle={time.dateTime(createdAt)}
        right={<Badge tone={stateTones[state]} label={t(`state.${state}`)} />}
      />
      {Boolean(text) && (
        <Text variant="small" tone="soft" numberOfLines={2}>
          {text}
        </Text>
      )}
    </Card>
  );
}
