import { paymentInput, rejectionInput, verificationInput } from "@payana/common/referrals.js";
import { auditSubjectTypes, rolesFor } from "@payana/common/staff.js";
import * as z from "zod";
import { createOnce } from "../../http/idempotency.mjs";
import { pageQuery, toPage } from "../../http/paging.mjs";
import { route } from "../../http/route.mjs";
import { idParams } from "../../http/schemas.mjs";
import { audit } from "../staff/audit.mjs";
import { pageUnchecked } from "./bankAccountQueries.mjs";
import { findAccountOwnerId, readAccountNumber, rejectAccount, verifyAccount } from "./bankAccounts.mjs";
import { createBatch, readBatchFile } from "./batches.mjs";
import {
  bankAccountView,
  batchesPage,
  batchSchema,
  uncheckedAccountsPage,
  withdrawalSchema,
  withdrawalsPage,
  withdrawalsView
} from "./schemas.mjs";
import { findBatch, pageBatches, pageWithdrawals, sumWaiting } from "./withdrawalQueries.mjs";
import { markPaid, rejectWithdrawal } from "./withdrawals.mjs";

const financeRoute = (summary, options) => route("staff", summary, { ...options, roles: rolesFor.finance });

/** What staff can do to one record, by its name in the audit log. */
const auditedActions = {
  "bankAccount.viewNumber": {
    path: "/staff/bank-accounts/:id/number",
    summary: "See the whole number of a bank account to verify",
    gives: z.object({ accountNumber: z.string() }),
    work: readAccountNumber
  },
  "bankAccount.verify": {
    path: "/staff/bank-accounts/:id/verify",
    summary: "Verify a bank account, with the name that its bank gave",
    body: verificationInput,
    work: verifyAccount
  },
  "bankAccount.reject": {
    path: "/staff/bank-accounts/:id/reject",
    summary: "Send a bank account back to its rider, with the reason",
    body: rejectionInput,
    work: rejectAccount
  },
  "payoutBatch.download": {
    path: "/staff/payout-batches/:id/file",
    summary: "The CSV of a batch's unsettled withdrawals",
    gives: z.object({ fileName: z.string(), csv: z.string() }),
    work: readBatchFile
  },
  "withdrawal.pay": {
    path: "/staff/withdrawals/:id/paid",
    summary: "Mark a withdrawal paid",
    body: paymentInput,
    gives: withdrawalSchema,
    work: markPaid
  },
  "withdrawal.reject": {
    path: "/staff/withdrawals/:id/reject",
    summary: "Reject a withdrawal, returning its amount to the balance",
    body: rejectionInput,
    gives: withdrawalSchema,
    work: rejectWithdrawal
  }
};

export function addStaffPayoutRoutes(api, services) {
  const { db } = services;

  for (const [action, { path, summary, work, ...schemas }] of Object.entries(auditedActions)) {
    api.post(path, financeRoute(summary, { ...schemas, params: idParams }), ({ actor, params, body }) =>
      db.transaction(async (tx) => {
        const isAboutRider = auditSubjectTypes[action] === "rider";
        const subject = isAboutRider ? await findAccountOwnerId(tx, params.id) : params.id;
        await audit(services, tx, actor, action, subject);
        return work(services, tx, params.id, body);
      })
    );
  }

  api.get(
    "/staff/bank-accounts",
    financeRoute("Bank accounts to verify", { querystring: pageQuery, gives: uncheckedAccountsPage }),
    async ({ query }) => {
      const { items, next } = toPage(await pageUnchecked(db, query.cursor), "createdAt");
      return { bankAccounts: items.map((account) => bankAccountView(services, account)), next };
    }
  );

  api.get(
    "/staff/withdrawals",
    financeRoute("A batch's withdrawals, or those that wait for a batch", {
      querystring: pageQuery.extend({ batchId: z.guid().optional() }),
      gives: withdrawalsPage
    }),
    async ({ query }) => withdrawalsView(services, toPage(await pageWithdrawals(db, query), "at"))
  );

  api.get(
    "/staff/payout-batches",
    financeRoute("Payout batches, newest first", { querystring: pageQuery, gives: batchesPage }),
    async ({ query }) => {
      const { items, next } = toPage(await pageBatches(db, query.cursor), "createdAt");
      return { waiting: await sumWaiting(db), batches: items, next };
    }
  );

  api.post(
    "/staff/payout-batches",
    financeRoute("Put the waiting withdrawals in a batch", { gives: batchSchema }),
    (request) =>
      createOnce(services, request, {
        async create(tx, id) {
          await audit(services, tx, request.actor, "payoutBatch.create", id);
          return createBatch(services, tx, id);
        },
        read: findBatch
      })
  );
}
