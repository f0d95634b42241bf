import { lapse } from "./ledger.mjs";
import { findWallet, listEntries, lockWallet } from "./ledgerQueries.mjs";
import { deleteUnqualified, findReferralOf, listReferrals, updateReferral } from "./queries.mjs";
import { referralView } from "./schemas.mjs";

export const personalDataListeners = (services) => ({
  "account.inUse": (tx, { userId }) => findWallet(tx, userId).then(Boolean),

  async "account.exporting"(tx, { userId }) {
    const wallet = await findWallet(tx, userId);
    return {
      referrals: (await listReferrals(tx, wallet?.id)).map(referralView),
      royaltyLedger: await listEntries(tx, wallet?.id)
    };
  },

  async "account.erasing"(tx, { userId }) {
    const wallet = await findWallet(tx, userId);
    if (wallet) await lapse(services, tx, await lockWallet(tx, wallet.id));
    await deleteUnqualified(tx, { userId, walletId: wallet?.id });

    const earned = await findReferralOf(tx, userId);
    if (!earned) return;
    // Whoever knows the referrer could otherwise tell whose ride it was.
    await updateReferral(tx, earned.id, { rideId: null });
  }
});
