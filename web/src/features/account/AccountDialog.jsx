import { Suspense, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useLocation } from "wouter";
import { ErrorBoundary } from "../../components/layout/ErrorBoundary.jsx";
import { lazyNamed } from "../../components/lazyNamed.js";
import { Dialog } from "../../components/ui/Dialog.jsx";
import { Loading } from "../../components/ui/Loading.jsx";
import { dropAccountRequest, missingStep, rememberUser, useAccountRequest, useMe } from "./useAccount.js";

// The forms bring zod and the phone-number rules, a third as much again as the whole first screen.
const AccountStep = lazyNamed("AccountStep", () => import("./AccountStep.jsx"));

function finishStep(user) {
  rememberUser(user);
  // Read now: the dialog may have been closed while the call was on its way.
  const request = useAccountRequest.getState();
  if (!request || missingStep(user, request)) return;
  dropAccountRequest();
  request.onReady?.();
}

export function AccountDialog() {
  const { t } = useTranslation("site");
  const [path] = useLocation();
  const request = useAccountRequest();
  const user = useMe().data;
  const step = request && missingStep(user, request);
  useEffect(() => dropAccountRequest, [path]);
  if (!step) return null;

  return (
    <Dialog title={t(`account.${step}.title`)} onClose={dropAccountRequest}>
      <ErrorBoundary>
        <Suspense fallback={<Loading />}>
          <AccountStep step={step} user={user} forRide={request.forRide} onDone={finishStep} />
        </Suspense>
      </ErrorBoundary>
    </Dialog>
  );
}
