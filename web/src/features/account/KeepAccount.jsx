import { erasureTime } from "@payana/common/retention.js";
import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/ui/Button.jsx";
import { Notice } from "../../components/ui/Notice.jsx";
import { useServiceTime } from "../../hooks/useService.js";
import { privacy } from "../../services/rider.js";

export function KeepAccount({ user, onDone }) {
  const { t } = useTranslation("site");
  const day = useServiceTime().day(erasureTime(user.deletionRequestedAt));
  const keep = useMutation({ mutationFn: privacy.keepAccount, onSuccess: onDone });

  return (
    <>
      <p className="soft">{t("account.keep.intro", { day })}</p>
      {keep.error && <Notice tone="danger">{keep.error.message}</Notice>}
      <Button busy={keep.isPending} onClick={() => keep.mutate()}>
        {t("account.keep.action")}
      </Button>
    </>
  );
}
