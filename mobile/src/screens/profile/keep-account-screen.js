import { erasureTime } from "@payana/common/retention.js";
import Hourglass from "lucide-react-native/icons/hourglass";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, EmptyState, Screen } from "@/components";
import { useServiceTime } from "@/hooks/use-service";
import { useUser } from "@/state/session";
import { useDownloadData, useKeepAccount, useSignOut } from "./use-account";

export function KeepAccountScreen() {
  const { t } = useTranslation("profile");
  const time = useServiceTime();
  // Held, because keeping the account clears it while this screen is still sliding away.
  const [requestedAt] = useState(useUser().deletionRequestedAt);
  const keep = useKeepAccount();
  const signOut = useSignOut();
  const download = useDownloadData();

  return (
    <Screen
      footer={
        <>
          <Button label={t("keep.action")} busy={keep.isPending} onPress={keep.start} />
          <Button
            variant="secondary"
            label={t("keep.leave")}
            busy={signOut.isPending}
            onPress={signOut.start}
          />
        </>
      }
    >
      <EmptyState
        icon={Hourglass}
        tone="warning"
        title={t("keep.title")}
        text={t("keep.text", { asked: time.day(requestedAt), day: time.day(erasureTime(requestedAt)) })}
        action={{
          variant: "text",
          label: t("download.title"),
          busy: download.isPending,
          onPress: download.start
        }}
      />
    </Screen>
  );
}
