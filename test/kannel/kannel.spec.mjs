import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { SECOND } from "@payana/common/durations.js";
import smpp from "smpp";
import { afterAll, beforeAll, expect, test, vi } from "vitest";
import { listSmsTemplates } from "../../backend/gateways/dlt.mjs";
import { createKannelGateway } from "../../backend/gateways/kannel.mjs";
import { createDltRegistration } from "../faults/support/dltFile.mjs";
import { newPhone } from "../support/riders.mjs";
import { startBackend } from "../support/startBackend.mjs";
import { startCarrier } from "./carrier.mjs";
import { createKannel } from "./kannelProcesses.mjs";

const ENTITY_ID_TAG = 0x1400;
const TEMPLATE_ID_TAG = 0x1401;
const DELIVERY_TIMEOUT_MS = 15_000;

const registration = createDltRegistration();
let directory, carrier, kannel, backend;

beforeAll(async () => {
  directory = await mkdtemp(path.join(tmpdir(), "payana-kannel-"));
  const dltFile = path.join(directory, "dlt.json");
  await writeFile(dltFile, JSON.stringify(registration));
  carrier = await startCarrier();
  kannel = await createKannel({ directory, carrierPort: carrier.port });
  await kannel.start();
  backend = await startBackend({ settings: { SMS_URL: kannel.smsUrl, SMS_DLT_FILE: dltFile } });
});

afterAll(async () => {
  await backend?.close();
  await kannel.kill();
  carrier.close();
  await rm(directory, { recursive: true });
});

// SMPP carries an international number without its plus sign.
const listSegments = (phone) => carrier.submissions.filter((pdu) => `+${pdu.destination_addr}` === phone);

/** Waits until the segments that the carrier got for `phone` join to `expected`, and returns that text. */
const waitForText = (phone, expected) =>
  vi.waitFor(() => {
    const text = listSegments(phone)
      .map((pdu) => pdu.short_message.message)
      .join("");
    expect(text).toEqual(expected);
    return text;
  }, DELIVERY_TIMEOUT_MS);

const waitForCode = async (phone) =>
  /\d{6}/.exec(await waitForText(phone, expect.stringMatching(/\d{6}/)))[0];

async function requestCode(headers) {
  const phone = newPhone();
  await backend.as().post("/auth/code", { phone }, headers);
  await backend.settle();
  return phone;
}

async function sendText(text) {
  const phone = newPhone();
  await backend.services.gateways.sms.send({ to: phone, text });
  return phone;
}

test("a rider signs in with the code that reached the carrier", async () => {
  const phone = await requestCode();
  const code = await waitForCode(phone);
  expect(await backend.as().post("/auth/verify", { phone, code })).toMatchObject({ user: { phone } });
});

test.each(["en", "hi"])("a message in %s carries the sender header and its DLT ids", async (language) => {
  const phone = await requestCode({ "accept-language": language });
  await waitForCode(phone);
  for (const pdu of listSegments(phone)) {
    expect(pdu.source_addr).toBe("PAYANA");
    expect(String(pdu[ENTITY_ID_TAG])).toBe(registration.entityId);
    expect(String(pdu[TEMPLATE_ID_TAG])).toBe(registration.templates["accounts:signIn"][language].id);
  }
});

test.each([
  ["URL syntax", "a+b &to=1 100% #x ?y=z %41", smpp.ENCODING.SMSC_DEFAULT],
  ["GSM symbols", "@_$[\\]^{|}~€\n£¥èéùìòÇØøÅåΔΦΓΛΩΠΨΣΘΞÆæßÉ¤¡ÄÖÑÜ§¿äöñüà", smpp.ENCODING.SMSC_DEFAULT],
  ["a rupee sign", "Paid ₹500", smpp.ENCODING.UCS2],
  ["Kannada and emoji", "ಆಶಾ 🚕", smpp.ENCODING.UCS2]
])("text with %s arrives unchanged", async (_, text, expectedEncoding) => {
  const phone = await sendText(text);
  await waitForText(phone, text);
  expect(listSegments(phone)).toMatchObject([{ data_coding: expectedEncoding }]);
});

test("every template arrives whole when its variables make it several segments long", async () => {
  const link = "https://payana.example/t/Zx_9-Zx_9-Zx_9-Zx_9-Zx_9-Zx_9-Zx";
  const texts = listSmsTemplates().map(({ text }) => text.replaceAll("{#var#}", link));
  await Promise.all(texts.map(async (text) => waitForText(await sendText(text), text)));
});

test("a wrong password is reported as a refusal", async () => {
  const gateway = createKannelGateway({
    ...backend.config,
    smsUrl: kannel.smsUrl.replace("SENDSMS_PASSWORD", "wrong")
  });
  await expect(gateway.send({ to: newPhone(), text: "Hello" })).rejects.toMatchObject({ refused: true });
});

test("a message queued while Kannel is down is delivered after it restarts", async () => {
  await kannel.kill();
  const phone = await requestCode();
  await kannel.start();
  await backend.advance(2 * SECOND);
  await waitForCode(phone);
  expect(listSegments(phone)).toHaveLength(1);
});

test("a message that Kannel accepted while the carrier was down survives a kill", async () => {
  await kannel.kill();
  carrier.isAcceptingBinds = false;
  await kannel.start();
  const phone = await requestCode();
  await vi.waitFor(async () => expect(await kannel.readSpool()).toContain(phone), DELIVERY_TIMEOUT_MS);

  await kannel.kill();
  carrier.isAcceptingBinds = true;
  await kannel.start();
  await waitForCode(phone);
  expect(listSegments(phone)).toHaveLength(1);
});

test("Kannel's log has no phone number", async () => {
  await waitForCode(await requestCode());
  expect(await kannel.readLog()).not.toMatch(/9198450\d{5}/);
});
