import { ticketTextForm } from "@payana/common/support.js";
import { useTranslation } from "react-i18next";
import { TextArea } from "../../../components/ui/Field.jsx";
import { Form } from "../../../components/ui/Form.jsx";
import { useApiForm } from "../../../hooks/useApiForm.js";
import { useServiceTime } from "../../../hooks/useService.js";
import { support } from "../api.js";
import { DrawerSection } from "../components/Details.jsx";
import { useIdempotentRequest } from "../hooks/useIdempotentRequest.js";
import { invalidateQueries } from "../queries.js";
import styles from "./Thread.module.css";

// Module scope preserves an unsent reply when its drawer unmounts.
const draftsByTicketId = new Map();

function ReplyForm({ id }) {
  const { t } = useTranslation("deskSupport");
  const sendReply = useIdempotentRequest((text, key) => support.reply(id, text, key));
  const form = useApiForm({
    schema: ticketTextForm,
    defaultValues: { text: draftsByTicketId.get(id) ?? "" },
    async send({ text }) {
      await sendReply(text);
      draftsByTicketId.delete(id);
      form.setValue("text", "");
      invalidateQueries();
    }
  });

  function handleKeyDown({ key, ctrlKey, metaKey }) {
    if (key === "Enter" && (ctrlKey || metaKey) && !form.busy) form.submit();
  }

  return (
    <Form form={form} action={t("thread.send")}>
      <TextArea
        label={t("thread.reply")}
        hint={t("thread.hint")}
        rows={2}
        readOnly={form.busy}
        onInput={({ target }) => draftsByTicketId.set(id, target.value)}
        onKeyDown={handleKeyDown}
        {...form.field("text")}
      />
    </Form>
  );
}

export function Thread({ ticket: { id, text, createdAt, closedAt, replies } }) {
  const { t } = useTranslation("deskSupport");
  const clock = useServiceTime();
  const messages = text ? [{ id, sender: "rider", text, at: createdAt }, ...replies] : replies;
  if (closedAt && !messages.length) return null;

  return (
    <DrawerSection title={t("thread.title")}>
      {messages.length > 0 && (
        <div className={styles.thread} role="log" aria-label={t("thread.title")} tabIndex={0}>
          <ol className="stack tight">
            {messages.map((message) => (
              <li key={message.id} className={styles.message} data-sender={message.sender}>
                <p>{message.text}</p>
                <small className="soft">{`${t(`thread.${message.sender}`)} · ${clock.dateTime(message.at)}`}</small>
              </li>
            ))}
          </ol>
        </div>
      )}
      {!closedAt && <ReplyForm id={id} />}
    </DrawerSection>
  );
}
