import { pages } from "@payana/common/pages.js";
import { pageQuery, toPage } from "../../http/paging.mjs";
import { route } from "../../http/route.mjs";
import { findUser } from "../accounts/queries.mjs";
import { findBankAccountOf } from "../payouts/bankAccountQueries.mjs";
import { bankAccountView } from "../payouts/schemas.mjs";
import { pageWithdrawalsOf } from "../payouts/withdrawalQueries.mjs";
import { balanceOf } from "./ledger.mjs";
import { findWallet } from "./ledgerQueries.mjs";
import { pageReferrals } from "./queries.mjs";
import { referralsSchema, referralView } from "./schemas.mjs";

export function addReferralRoutes(api, services) {
  const { config, db } = services;

  api.get(
    "/referrals",
    route("rider", "The rider's code, royalty balance and referrals", {
      querystring: pageQuery,
      gives: referralsSchema
    }),
    async ({ actor, query }) => {
      const { referralCode } = await findUser(db, actor.id);
      const wallet = await findWallet(db, actor.id);
      const { items, next } = toPage(await pageReferrals(db, wallet?.id, query.cursor), "createdAt");
      return {
        code: referralCode,
        link: config.publicUrl + pages.referral.replace(":code", referralCode),
        balance: await balanceOf(db, wallet),
        bankAccount: bankAccountView(services, await findBankAccountOf(db, actor.id)),
        latestWithdrawal: (await pageWithdrawalsOf(db, actor.id))[0] ?? null,
        referrals: items.map(referralView),
        next
      };
    }
  );
}
