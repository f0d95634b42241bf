import { useState } from "react";
import { AddressStep } from "./AddressStep.jsx";
import { CodeStep } from "./CodeStep.jsx";

/**
 * Proves a phone or an email with a code. `channels` lists which of the two are offered. It calls
 * `sendCode(address)`, then `verifyCode(address, code)`, then `onVerified` with that call's answer.
 */
export function CodeSignIn({ channels, intro, sendCode, verifyCode, onVerified }) {
  const [address, setAddress] = useState({ [channels[0]]: "" });
  const [sent, setSent] = useState(false);
  const [channel] = Object.keys(address);

  async function send(typed) {
    await sendCode(typed).catch((refusal) => {
      // A code went there moments ago, and it still works.
      if (refusal.code !== "codeTooSoon") throw refusal;
    });
    setAddress(typed);
    setSent(true);
  }

  return sent ? (
    <CodeStep
      channel={channel}
      sentTo={address[channel]}
      verify={async (code) => onVerified(await verifyCode(address, code))}
      resend={() => sendCode(address)}
      onBack={() => setSent(false)}
    />
  ) : (
    <AddressStep
      key={channel}
      intro={intro}
      channel={channel}
      otherChannel={channels.find((other) => other !== channel)}
      address={address}
      send={send}
      onSwitch={(other) => setAddress({ [other]: "" })}
    />
  );
}
