import { referralsApi } from "@payana/common/api/referrals.js";
import { limits } from "@payana/common/limits.js";
import { formatMoney } from "@payana/common/money.js";
import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { useAction } from "@/hooks/use-action";
import { usePagedQuery } from "@/hooks/use-paged-query";
import { http } from "@/services/http";
import { queryClient } from "@/services/query-client";
import { showNotice } from "@/services/toasts";

const referrals = referralsApi(http);
const bankAccountKey = ["referrals", "bankAccount"];
const meta = { keep: true };

export const canWithdraw = (balance) => balance >= limits.minimumWithdrawal;

/** The paged referrals, and a `summary` of `{link, balance}` once there is one. */
export function useReferrals() {
  const query = usePagedQuery({
    queryKey: ["referrals", "list"],
    field: "referrals",
    fetchPage: referrals.list,
    meta
  });
  return { ...query, summary: query.data?.pages[0] };
}

export const useWithdrawals = () =>
  usePagedQuery({
    queryKey: ["referrals", "withdrawals"],
    field: "withdrawals",
    fetchPage: referrals.withdrawals,
    meta
  });

export const useBankAccount = () =>
  useQuery({ queryKey: bankAccountKey, queryFn: referrals.bankAccount, meta });

export const useSaveBankAccount = ({ form, onSaved }) =>
  useAction({
    run: ({ numberAgain, ...details }) => referrals.saveBankAccount(details),
    form,
    refresh: ["referrals"],
    // The form stays under that screen, with all that was typed.
    onError: ({ code }) => code === "phoneNeeded" && router.navigate("/confirm-address?kind=phone"),
    onSuccess(answer) {
      queryClient.setQueryData(bankAccountKey, answer);
      onSaved();
    }
  });

export function useWithdraw() {
  const { t } = useTranslation("referrals");
  return useAction({
    run: (_, key) => referrals.withdraw(key),
    refresh: ["referrals"],
    onSuccess: ({ amount, lastDigits }) =>
      showNotice(t("withdrawals.requested", { amount: formatMoney(amount), lastDigits }))
  });
}
