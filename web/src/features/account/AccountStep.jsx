import { useTranslation } from "react-i18next";
import { CodeSignIn } from "../../components/signIn/CodeSignIn.jsx";
import { accounts, rider } from "../../services/rider.js";
import { KeepAccount } from "./KeepAccount.jsx";
import { ProfileStep } from "./ProfileStep.jsx";

function SignIn({ forRide, onDone }) {
  const { t } = useTranslation("site");

  function enter({ token, user }) {
    rider.open(token);
    onDone(user);
  }

  return (
    <CodeSignIn
      channels={["phone", "email"]}
      intro={t(forRide ? "account.signIn.forRide" : "account.signIn.intro")}
      sendCode={accounts.sendCode}
      verifyCode={accounts.verifyCode}
      onVerified={enter}
    />
  );
}

function AddPhone({ onDone }) {
  const { t } = useTranslation("site");
  return (
    <CodeSignIn
      channels={["phone"]}
      intro={t("account.phone.intro")}
      sendCode={accounts.sendAddressCode}
      verifyCode={accounts.confirmAddress}
      onVerified={onDone}
    />
  );
}

const steps = { signIn: SignIn, keep: KeepAccount, profile: ProfileStep, phone: AddPhone };

export function AccountStep({ step, ...props }) {
  const Step = steps[step];
  return <Step {...props} />;
}
