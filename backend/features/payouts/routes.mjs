import { bankAccountInput } from "@payana/common/referrals.js";
import { createOnce } from "../../http/idempotency.mjs";
import { pageQuery, toPage } from "../../http/paging.mjs";
import { route } from "../../http/route.mjs";
import { findBankAccountOf } from "./bankAccountQueries.mjs";
import { saveBankAccount } from "./bankAccounts.mjs";
import {
  bankAccountAnswer,
  bankAccountView,
  withdrawalSchema,
  withdrawalsPage,
  withdrawalsView,
  withdrawalView
} from "./schemas.mjs";
import { lockWithdrawal, pageWithdrawalsOf } from "./withdrawalQueries.mjs";
import { requestWithdrawal } from "./withdrawals.mjs";

export function addPayoutRoutes(api, services) {
  const { db } = services;

  api.get(
    "/referrals/bank-account",
    route("rider", "The rider's bank account, masked", { gives: bankAccountAnswer }),
    async ({ actor }) => ({ bankAccount: bankAccountView(services, await findBankAccountOf(db, actor.id)) })
  );

  api.put(
    "/referrals/bank-account",
    route("rider", "Save a bank account, which staff then verify", {
      body: bankAccountInput,
      gives: bankAccountAnswer,
      rateLimit: { max: 10 }
    }),
    async ({ actor, body }) => {
      const account = await db.transaction((tx) => saveBankAccount(services, tx, actor.id, body));
      return { bankAccount: bankAccountView(services, account) };
    }
  );

  api.post(
    "/referrals/withdraw",
    route("rider", "Withdraw the whole royalty balance", { gives: withdrawalSchema }),
    async (request) => {
      const withdrawal = await createOnce(services, request, {
        create: (tx, id) => requestWithdrawal(services, tx, { id, userId: request.actor.id }),
        read: lockWithdrawal
      });
      return withdrawalView(services, withdrawal);
    }
  );

  api.get(
    "/referrals/withdrawals",
    route("rider", "The rider's withdrawals", { querystring: pageQuery, gives: withdrawalsPage }),
    async ({ actor, query }) =>
      withdrawalsView(services, toPage(await pageWithdrawalsOf(db, actor.id, query.cursor), "at"))
  );
}
