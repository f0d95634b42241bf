import { limits } from "@payana/common/limits.js";
import { useLocalSearchParams } from "expo-router";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Conversation } from "@/screens/chat/conversation";
import { refreshTopic } from "@/services/query-client";
import { useHoursText } from "./hours-text";
import { keepTicket, support, useOpenChat, useSupportHours, useTicket } from "./support-queries";

const messagesOf = ({ id, text, clientKey, createdAt, replies }) =>
  text ? [{ id, text, clientKey, sender: "rider", at: createdAt }, ...replies] : replies;

/** A ticket's thread. Where `query` holds null, the first message opens a general chat. */
function TicketThread({ query, title }) {
  const { t } = useTranslation("support");
  const { id, type = "general", reference, status, unreadByRider } = query.data ?? {};
  const hours = useSupportHours().data;
  const hoursText = useHoursText(hours);
  const isChat = type === "general" && status !== "closed";

  useEffect(() => {
    // After a failure, the next poll tries again.
    if (unreadByRider)
      support.markRead(id).then(
        () => refreshTopic("support"),
        () => {}
      );
  }, [id, unreadByRider, query.dataUpdatedAt]);

  const send = (text, key) =>
    (isChat ? support.open({ type, text }, key) : support.reply(id, text, key)).then(keepTicket);

  return (
    <Conversation
      title={query.data ? t(`type.${type}`) : title}
      subtitle={reference && t("reference", { reference })}
      query={query}
      thread={isChat ? type : id}
      messages={query.data ? messagesOf(query.data) : []}
      otherName={t("team")}
      emptyText={t(isChat ? "chat.askUs" : "chat.tellUs")}
      closedText={(status === "closed" && t("chat.ticketClosed")) || (isChat && hours?.opensAt && hoursText)}
      maxLength={limits.comment}
      send={send}
    />
  );
}

export function TicketScreen() {
  const { t } = useTranslation("app");
  return <TicketThread query={useTicket(useLocalSearchParams().id)} title={t("tabs.support")} />;
}

export function GeneralChatScreen() {
  const { t } = useTranslation("support");
  const open = useOpenChat();
  // Remembered, so that the chat stays on the screen when staff close it.
  const [id, setId] = useState(null);
  if (open.data && open.data.id !== id) setId(open.data.id);
  const ticket = useTicket(id);
  return <TicketThread query={ticket.data ? ticket : open} title={t("type.general")} />;
}
