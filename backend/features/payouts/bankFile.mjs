import { PAISE_PER_RUPEE } from "@payana/common/money.js";
import { stringify } from "csv-stringify/sync";

const columns = {
  reference: "Payment reference",
  holderName: "Beneficiary name",
  accountNumber: "Account number",
  bankCode: "IFSC",
  rupees: "Amount (INR)"
};

/** The CSV for a bank's bulk transfer. Every cell is quoted text, and none can start a formula. */
export const writeBankFile = (payments) =>
  stringify(
    payments.map((payment) => ({ ...payment, rupees: (payment.amount / PAISE_PER_RUPEE).toFixed(2) })),
    { columns, header: true, quoted: true, escape_formulas: true, record_delimiter: "windows" }
  );
