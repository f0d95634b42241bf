import SendHorizontal from "lucide-react-native/icons/send-horizontal";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { Chip, IconButton, Input } from "@/components";
import { space } from "@/design/tokens";
import { useDraft } from "./unsent";

const COUNT_FROM = 0.8;

export function Composer({ thread, quickReplies, maxLength, onWrite }) {
  const { t } = useTranslation("support");
  const [draft, setDraft] = useDraft(thread);
  const text = draft.trim();
  const tooLong = text.length > maxLength;
  const count = t("chat.length", { length: text.length, most: maxLength });

  function send() {
    if (!text || tooLong) return;
    onWrite(text);
    setDraft("");
  }

  return (
    <>
      {quickReplies && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="always"
          showsHorizontalScrollIndicator={false}
          style={styles.bleed}
          contentContainerStyle={styles.replies}
        >
          {quickReplies.map((reply) => (
            <Chip key={reply} label={reply} onPress={() => onWrite(reply)} />
          ))}
        </ScrollView>
      )}
      <Input
        hideLabel
        label={t("chat.label")}
        placeholder={t("chat.label")}
        value={draft}
        onChangeText={setDraft}
        onSubmitEditing={send}
        enterKeyHint="send"
        blurOnSubmit={false}
        hint={text.length > maxLength * COUNT_FROM ? count : undefined}
        error={tooLong ? count : undefined}
        right={
          <IconButton
            icon={SendHorizontal}
            tone="cyan"
            label={t("chat.send")}
            disabled={!text || tooLong}
            onPress={send}
            style={styles.send}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  bleed: { marginHorizontal: -space.gutter },
  replies: { gap: space.xs, paddingHorizontal: space.gutter },
  send: { marginRight: -10 }
});
