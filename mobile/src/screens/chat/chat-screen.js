import { SECOND } from "@payana/common/durations.js";
import { limits } from "@payana/common/limits.js";
import { firstName } from "@payana/common/names.js";
import { useQuery } from "@tanstack/react-query";
import Phone from "lucide-react-native/icons/phone";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/components";
import { useLive, usePolling } from "@/hooks/use-ride";
import { safety } from "@/screens/safety/safety-queries";
import { RideFromRoute } from "@/screens/trip/ride-from-route";
import { dial } from "@/services/dial";
import { queryClient, refreshTopic } from "@/services/query-client";
import { Conversation } from "./conversation";

const beforePickup = ["here", "coming", "where", "call"];
const onBoard = ["slower", "route", "stop"];

function Chat({ ride }) {
  const { t } = useTranslation("support");
  const { id, driverId, driver, vehicle, status } = ride;
  const queryKey = ["messages", id, driverId];
  const query = useQuery({
    queryKey,
    queryFn: () => safety.messages(id),
    refetchInterval: ({ state }) => Boolean(state.data?.open) && limits.pollSeconds * SECOND,
    meta: { keep: true }
  });
  const { messages = [], open } = query.data ?? {};
  const newest = messages.at(-1)?.id;
  const unread = useLive(ride, ({ flags }) => flags.unreadMessages ?? 0);
  usePolling(ride);

  useEffect(() => {
    // A failure only leaves the badge on.
    if (unread && newest)
      safety.markRead(id, newest).then(
        () => refreshTopic("live"),
        () => {}
      );
  }, [id, newest, unread]);

  async function send(text, key) {
    const sent = await safety.sendMessage(id, text, key);
    queryClient.setQueryData(
      queryKey,
      (thread) =>
        thread && {
          ...thread,
          messages: [...thread.messages.filter((message) => message.id !== sent.id), sent]
        }
    );
    query.refetch();
  }

  return (
    <Conversation
      title={driver?.name ?? t("chat.title")}
      subtitle={vehicle?.plate}
      right={
        driver?.phone && (
          <IconButton icon={Phone} label={t("safety:actions.call")} onPress={() => dial(driver.phone)} />
        )
      }
      query={query}
      thread={queryKey.join()}
      messages={messages}
      otherName={driver && firstName(driver.name)}
      emptyText={t("chat.helpDriver")}
      closedText={!open && t(status === "searching" ? "chat.noDriver" : "chat.readOnly")}
      quickReplies={(status === "started" ? onBoard : beforePickup).map((reply) => t(`quick.${reply}`))}
      maxLength={limits.message}
      send={send}
    />
  );
}

export const ChatScreen = () => <RideFromRoute screen={Chat} refetchOnMount={false} />;
