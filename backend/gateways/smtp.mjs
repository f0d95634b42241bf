import nodemailer from "nodemailer";
import { GatewayFailure } from "./failure.mjs";

const TIMEOUT_MS = 10_000;

export function createSmtpGateway({ smtpUrl, mailFrom, publicUrl }) {
  // nodemailer reads its options from the address, so an operator's own values stand.
  const url = new URL(smtpUrl);
  for (const option of ["connectionTimeout", "greetingTimeout", "socketTimeout"]) {
    if (!url.searchParams.has(option)) url.searchParams.set(option, TIMEOUT_MS);
  }
  const transport = nodemailer.createTransport(url.href);
  const from = mailFrom ?? `Payana <no-reply@${new URL(publicUrl).hostname}>`;

  return {
    async send({ to, subject, text, html, attachments }) {
      await transport
        .sendMail({ from, to, subject, text, html, attachments })
        .catch(({ code, responseCode }) => {
          const refused = responseCode >= 500;
          throw new GatewayFailure(`The mail server failed: ${responseCode ?? code}`, { refused });
        });
    }
  };
}
