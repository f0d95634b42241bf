import { SECOND, secondsBetween } from "@payana/common/durations.js";
import { codeInput } from "@payana/common/inputs.js";
import { limits } from "@payana/common/limits.js";
import { formatPhone } from "@payana/common/phones.js";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import * as z from "zod";
import { useApiForm } from "../../hooks/useApiForm.js";
import { useNow } from "../../hooks/useService.js";
import { Button } from "../ui/Button.jsx";
import { Field } from "../ui/Field.jsx";
import { Form } from "../ui/Form.jsx";
import { Notice } from "../ui/Notice.jsx";

const schema = z.object({ code: codeInput });

export function CodeStep({ channel, sentTo, verify, resend, onBack }) {
  const { t } = useTranslation("ui");
  const now = useNow(SECOND);
  const [sentAt, setSentAt] = useState(now);
  const form = useApiForm({ schema, defaultValues: { code: "" }, send: ({ code }) => verify(code) });
  const again = useMutation({ mutationFn: resend, onSuccess: () => setSentAt(now) });
  const seconds = limits.codeResendSeconds - secondsBetween(sentAt, now);

  return (
    <div className="stack tight">
      <Form form={form} action={t("common:continue")}>
        <p className="soft">{t("signIn.sent", { address: formatPhone(sentTo) })}</p>
        <Field
          label={t("signIn.code")}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          {...form.field("code")}
        />
        {again.error && <Notice tone="danger">{again.error.message}</Notice>}
      </Form>
      <div className="row wrap spread">
        <Button variant="quiet" onClick={onBack}>
          {t(`signIn.${channel}.change`)}
        </Button>
        <Button variant="quiet" disabled={seconds > 0} busy={again.isPending} onClick={() => again.mutate()}>
          {seconds > 0 ? t("signIn.resendIn", { seconds }) : t("signIn.resend")}
        </Button>
      </div>
    </div>
  );
}
