import { after, SECOND } from "@payana/common/durations.js";
import { emailInput, phoneInput } from "@payana/common/inputs.js";
import { limits } from "@payana/common/limits.js";
import { useState } from "react";
import * as z from "zod";
import { useAction } from "@/hooks/use-action";
import { useCheckedForm } from "@/hooks/use-checked-form";

const schemas = { phone: z.object({ phone: phoneInput }), email: z.object({ email: emailInput }) };

/** The form for a phone or an email, and `sent`, which holds the address once a code is on its way. */
export function useCodeRequest({ kind, value = "", sendCode }) {
  const form = useCheckedForm(schemas[kind], { phone: "", email: "", [kind]: value });
  const [sent, setSent] = useState(null);
  const awaitCode = (address, seconds) => setSent({ address, resendAt: after(Date.now(), seconds * SECOND) });

  const sending = useAction({
    run: sendCode,
    form,
    onSuccess: (_, address) => awaitCode(address, limits.codeResendSeconds),
    onError({ code, details }, address) {
      if (code !== "codeTooSoon") return false;
      // The code that went out a moment ago is still good.
      awaitCode(address, details.retryAfter);
      return true;
    }
  });

  return {
    kind,
    form,
    sent,
    sending,
    submit: form.handleSubmit(sending.start),
    startOver: () => setSent(null)
  };
}
