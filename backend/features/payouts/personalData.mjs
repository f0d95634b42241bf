import { findBankAccountOf } from "./bankAccountQueries.mjs";
import { maskedDetails, withdrawalSchema, withdrawalView } from "./schemas.mjs";
import { anonymiseWithdrawals, listWithdrawalsOf } from "./withdrawalQueries.mjs";

// The number stays masked: the file is made to be passed on.
const exported = (services, { details, status, nameAtBank, reason, createdAt }) => ({
  ...maskedDetails(services, details),
  status,
  nameAtBank,
  reason,
  createdAt
});

export const personalDataListeners = (services) => ({
  "account.inUse": (tx, { userId }) => findBankAccountOf(tx, userId).then(Boolean),
  "account.erasing": (tx, { userId }) => anonymiseWithdrawals(tx, userId),

  async "account.exporting"(tx, { userId }) {
    const account = await findBankAccountOf(tx, userId);
    const withdrawals = await listWithdrawalsOf(tx, userId);
    return {
      bankAccounts: account ? [exported(services, account)] : [],
      withdrawals: withdrawals.map((withdrawal) =>
        withdrawalSchema.parse(withdrawalView(services, withdrawal))
      )
    };
  }
});
