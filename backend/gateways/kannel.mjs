import { loadDltRegistration } from "./dlt.mjs";
import { GatewayFailure } from "./failure.mjs";

const ACCEPTED = 202;
const REFUSALS = [400, 403];
const GSM_ALPHABET = /^[\n\r -_a-~£¥èéùìòÇØøÅåΔΦΓΛΩΠΨΣΘΞÆæßÉ¤¡ÄÖÑÜ§¿äöñüà€]*$/;

export function createKannelGateway({ smsUrl, smsDltFile, gatewayTimeoutMs }) {
  const dlt = smsDltFile && loadDltRegistration(smsDltFile);

  return {
    async send({ to, text, template, language }) {
      const templateId = dlt?.templates[template]?.[language]?.id;
      const query = {
        to,
        text,
        charset: "UTF-8",
        ...(!GSM_ALPHABET.test(text) && { coding: "2" }),
        ...(templateId && { "meta-data": `?smpp?pe_id=${dlt.entityId}&template_id=${templateId}` })
      };
      const url = new URL(smsUrl);
      for (const [name, value] of Object.entries(query)) url.searchParams.set(name, value);

      const signal = AbortSignal.timeout(gatewayTimeoutMs);
      const response = await fetch(url, { signal, redirect: "error" }).catch((error) => {
        throw new GatewayFailure(`No answer from the SMS gateway: ${error.cause?.code ?? error.name}`);
      });
      await response.body?.cancel();
      const { status } = response;
      if (status === ACCEPTED) return;
      throw new GatewayFailure(`The SMS gateway answered ${status}`, { refused: REFUSALS.includes(status) });
    }
  };
}
