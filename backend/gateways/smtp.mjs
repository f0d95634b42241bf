import nodemailer from "nodemailer";
import pTimeout from "p-timeout";
import { GatewayFailure } from "./failure.mjs";

export function createSmtpGateway({ smtpUrl, mailFrom, publicUrl, gatewayTimeoutMs }) {
  // nodemailer reads its options from the URL, so an operator's own values take precedence.
  const url = new URL(smtpUrl);
  for (const option of ["connectionTimeout", "greetingTimeout", "socketTimeout"]) {
    if (!url.searchParams.has(option)) url.searchParams.set(option, gatewayTimeoutMs);
  }
  // `socketTimeout` only measures idle time, so a trickling reply would hold a job slot indefinitely.
  const sendTimeout = { milliseconds: 3 * gatewayTimeoutMs };
  const transport = nodemailer.createTransport(url.href);
  const from = mailFrom ?? `Payana <no-reply@${new URL(publicUrl).hostname}>`;

  return {
    async send({ to, subject, text, html, attachments }) {
      try {
        await pTimeout(transport.sendMail({ from, to, subject, text, html, attachments }), sendTimeout);
      } catch ({ name, code, responseCode }) {
        const refused = responseCode >= 500;
        throw new GatewayFailure(`The mail server failed: ${responseCode ?? code ?? name}`, { refused });
      }
    }
  };
}
