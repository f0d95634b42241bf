import { readFileSync } from "node:fs";
import { GatewayFailure } from "./failure.mjs";

const TIMEOUT_MS = 10_000;
const ACCEPTED = 202;
const REFUSALS = [400, 403];
const GSM_ALPHABET = /^[\n\r -_a-~£¥èéùìòÇØøÅåΔΦΓΛΩΠΨΣΘΞÆæßÉ¤¡ÄÖÑÜ§¿äöñüà€]*$/;

export function createKannelGateway({ smsUrl, smsDltFile }) {
  const dlt = smsDltFile && JSON.parse(readFileSync(smsDltFile, "utf8"));

  return {
    async send({ to, text, template, language }) {
      const templateId = dlt?.templates[template]?.[language];
      const query = {
        to,
        text,
        charset: "UTF-8",
        ...(!GSM_ALPHABET.test(text) && { coding: "2" }),
        ...(templateId && { "meta-data": `?smpp?pe_id=${dlt.entityId}&template_id=${templateId}` })
      };
      const url = new URL(smsUrl);
      for (const [name, value] of Object.entries(query)) url.searchParams.set(name, value);

      const response = await fetch(url, { signal: AbortSignal.timeout(TIMEOUT_MS), redirect: "error" }).catch(
        (error) => {
          throw new GatewayFailure(`No answer from the SMS gateway: ${error.cause?.code ?? error.name}`);
        }
      );
      await response.body?.cancel();
      const { status } = response;
      if (status === ACCEPTED) return;
      throw new GatewayFailure(`The SMS gateway answered ${status}`, { refused: REFUSALS.includes(status) });
    }
  };
}
