import Lock from "lucide-react-native/icons/lock";
import MessageCircle from "lucide-react-native/icons/message-circle";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { Banner, EmptyState, QueryState, Screen } from "@/components";
import { space } from "@/design/tokens";
import { Bubble } from "./bubble";
import { Composer } from "./composer";
import { useSending } from "./unsent";

/**
 * A screen of messages with a driver or with support. `thread` names it on this device, `send(text, key)`
 * delivers one, and a `closedText` makes it read-only.
 */
export function Conversation({
  query,
  thread,
  messages: delivered,
  send,
  otherName,
  emptyText,
  closedText,
  quickReplies,
  maxLength,
  ...screen
}) {
  const { t } = useTranslation("support");
  const { messages, write, resend } = useSending({ thread, delivered, send });
  const list = useRef(null);
  const showNewest = () => list.current?.scrollToEnd({ animated: false });

  const footer = closedText ? (
    <Banner tone="muted" icon={Lock} text={closedText} />
  ) : (
    <Composer thread={thread} quickReplies={quickReplies} maxLength={maxLength} onWrite={write} />
  );

  return (
    <Screen
      back
      scroll={false}
      footer={query.data !== undefined && footer}
      contentStyle={styles.page}
      {...screen}
    >
      <QueryState query={query}>
        {() => (
          <ScrollView
            ref={list}
            role="log"
            aria-live="polite"
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            onLayout={showNewest}
            onContentSizeChange={showNewest}
            contentContainerStyle={styles.messages}
          >
            {!messages.length && (
              <EmptyState icon={MessageCircle} title={t("chat.none")} text={!closedText && emptyText} />
            )}
            {messages.map((message) => (
              <Bubble
                key={message.id}
                message={message}
                otherName={otherName}
                onResend={() => resend(message)}
              />
            ))}
          </ScrollView>
        )}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { paddingHorizontal: 0, paddingBottom: 0 },
  messages: { flexGrow: 1, justifyContent: "flex-end", gap: space.xs, paddingHorizontal: space.gutter }
});
