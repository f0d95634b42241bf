import { safetyApi } from "@payana/common/api/safety.js";
import { useQuery } from "@tanstack/react-query";
import { useAction } from "@/hooks/use-action";
import { http } from "@/services/http";
import { queryClient } from "@/services/query-client";

export const safety = safetyApi(http);

const homeSafeKey = ["safety", "homeSafe"];

/** Kept on the device, for the SMS that an SOS offers when there is no data. */
export const useContacts = (options) =>
  useQuery({
    queryKey: ["contacts"],
    queryFn: async () => (await safety.contacts()).contacts,
    meta: { keep: true },
    ...options
  });

export const useQuestion = () =>
  useQuery({ queryKey: ["safety", "question"], queryFn: safety.question }).data?.question;

export const useHomeSafe = (options) =>
  useQuery({ queryKey: homeSafeKey, queryFn: safety.homeSafe, meta: { keep: true }, ...options });

/** One of `safetyApi`'s calls that answer with Home safe's state. */
export const useHomeSafeAction = (name, { onError } = {}) =>
  useAction({
    run: (input) => safety[name](input),
    onSuccess: (homeSafe) => queryClient.setQueryData(homeSafeKey, homeSafe),
    onError
  });
