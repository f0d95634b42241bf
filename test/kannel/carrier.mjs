import { once } from "node:events";
import smpp from "smpp";

/** A carrier's SMPP server on loopback. `submissions` has every `submit_sm` PDU that it accepted. */
export async function startCarrier() {
  const carrier = { submissions: [], isAcceptingBinds: true };

  const server = smpp.createServer((session) => {
    // Killing Kannel resets its connection.
    session.on("error", () => {});
    session.on("bind_transceiver", (pdu) => {
      const status = carrier.isAcceptingBinds ? smpp.ESME_ROK : smpp.ESME_RBINDFAIL;
      session.send(pdu.response({ command_status: status }));
    });
    session.on("enquire_link", (pdu) => session.send(pdu.response()));
    session.on("submit_sm", (pdu) => {
      carrier.submissions.push(pdu);
      session.send(pdu.response({ message_id: String(carrier.submissions.length) }));
    });
  });
  await once(server.listen(0, "127.0.0.1"), "listening");

  return Object.assign(carrier, { port: server.address().port, close: () => server.close() });
}
