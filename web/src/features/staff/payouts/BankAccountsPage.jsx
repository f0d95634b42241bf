import { verificationInput } from "@payana/common/referrals.js";
import { useInfiniteQuery } from "@tanstack/react-query";
import { Eye } from "lucide-react";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Dialog } from "../../../components/ui/Dialog.jsx";
import { Field } from "../../../components/ui/Field.jsx";
import { useServiceTime } from "../../../hooks/useService.js";
import { payouts } from "../api.js";
import { FormAction, InstantAction } from "../components/Actions.jsx";
import { ButtonRow, DescriptionList } from "../components/Details.jsx";
import { renderRiderCell, RiderSection } from "../components/People.jsx";
import { CellText, PagedTable } from "../components/Table.jsx";
import { useDrawerParam } from "../hooks/useDrawerParam.js";
import { queueQueries } from "../queries.js";
import { renderAccountCell, maskAccountNumber } from "./renderAccountCell.jsx";
import { RejectAction } from "./RejectAction.jsx";

function AccountDrawer({ account: { id, rider, holderName, lastDigits, bankCode }, onClose }) {
  const { t } = useTranslation("deskMoney");
  const [accountNumber, setAccountNumber] = useState(null);
  const revealNumber = async () => setAccountNumber((await payouts.revealNumber(id)).accountNumber);

  return (
    <Dialog drawer title={t("account.title")} onClose={onClose}>
      <DescriptionList
        holder={holderName}
        account={accountNumber ?? maskAccountNumber(lastDigits)}
        bankCode={bankCode}
      />
      {!accountNumber && (
        <InstantAction icon={Eye} i18nKey="deskMoney:account.reveal" onExecute={revealNumber} />
      )}
      <RiderSection rider={rider} />
      <ButtonRow>
        <FormAction
          variant="primary"
          i18nKey="deskMoney:account.verify"
          values={{ name: holderName }}
          schema={verificationInput}
          defaultValues={{ nameAtBank: "" }}
          onExecute={({ nameAtBank }) => payouts.verifyAccount(id, nameAtBank)}
        >
          {(form) => (
            <Field label={t("account.verify.field")} autoComplete="off" {...form.field("nameAtBank")} />
          )}
        </FormAction>
        <RejectAction
          i18nKey="deskMoney:account.reject"
          onReject={(reason) => payouts.rejectAccount(id, reason)}
        />
      </ButtonRow>
    </Dialog>
  );
}

export function BankAccountsPage() {
  const clock = useServiceTime();
  const query = useInfiniteQuery(queueQueries.bankAccounts);
  const drawer = useDrawerParam("account", query.data?.rows);
  const columns = {
    rider: renderRiderCell,
    holder: ({ holderName }) => <CellText>{holderName}</CellText>,
    account: renderAccountCell,
    added: ({ createdAt }) => clock.dateTime(createdAt)
  };
  return (
    <>
      <PagedTable query={query} columns={columns} emptyKey="deskMoney:account.none" onOpen={drawer.open} />
      {drawer.row && <AccountDrawer key={drawer.id} account={drawer.row} onClose={drawer.close} />}
    </>
  );
}
