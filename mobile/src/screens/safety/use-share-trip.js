import { useTranslation } from "react-i18next";
import { useParts } from "@/device/parts";
import { useAction } from "@/hooks/use-action";
import { safety } from "./safety-queries";

export function useShareTrip(rideId) {
  const { t } = useTranslation("safety");
  const { share } = useParts();
  return useAction({
    run: () => safety.share(rideId),
    refresh: ["bookings"],
    onSuccess: ({ url }) => share.text(t("share.message", { url }))
  });
}
