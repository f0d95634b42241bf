import * as z from "zod";
import { digitsInput, labelInput, nameInput, plainDigits } from "./inputs.js";

export const ROYALTY_PERCENT = 5;

export const referralStatuses = ["joined", "qualified", "paid"];
export const withdrawalStatuses = ["requested", "paid", "rejected"];
export const bankAccountStatuses = ["checking", "verified", "rejected"];

export const bankAccountInput = z.object({
  holderName: nameInput,
  accountNumber: digitsInput(/^\d{9,18}$/, "input:accountNumber"),
  bankCode: z
    .string("input:bankCode")
    // An IFSC's fifth character is always zero, and is often read off a cheque as the letter O.
    .overwrite((text) =>
      plainDigits(text)
        .toUpperCase()
        .replace(/^(.{4})O/, (_, bank) => `${bank}0`)
    )
    .regex(/^[A-Z]{4}0[A-Z\d]{6}$/, "input:bankCode")
});

export const verificationInput = z.object({ nameAtBank: nameInput });
export const rejectionInput = z.object({ reason: labelInput });
export const paymentInput = z.object({ bankReference: labelInput });
