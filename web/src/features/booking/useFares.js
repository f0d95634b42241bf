import { MINUTE } from "@payana/common/durations.js";
import { limits } from "@payana/common/limits.js";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useDebounced } from "../../hooks/useDebounced.js";
import { rider, rides } from "../../services/rider.js";
import { useDraft } from "./useDraft.js";

/** The fares for a plan, if there is one. While `outdated`, they are still those of the plan before. */
export function useFares(plan) {
  const { language } = useTranslation().i18n;
  const vehicleClass = useDraft((draft) => draft.vehicleClass);
  const signedIn = Boolean(rider.useToken());
  const wanted = plan && JSON.stringify(plan);
  const asked = useDebounced(wanted);

  const query = useQuery({
    queryKey: ["estimate", asked, signedIn, language],
    queryFn: () => rides.estimate(JSON.parse(asked)),
    enabled: Boolean(asked),
    placeholderData: keepPreviousData,
    refetchInterval: (limits.quoteMinutes * MINUTE) / 2,
    gcTime: 0
  });

  const estimate = plan && query.data;
  const options = estimate?.options ?? [];
  return {
    estimate,
    chosen: options.find((option) => option.vehicleClass === vehicleClass) ?? options[0],
    outdated: Boolean(plan) && (wanted !== asked || query.isPending || query.isPlaceholderData),
    error: wanted === asked && !estimate ? query.error : null,
    refetch: query.refetch
  };
}
