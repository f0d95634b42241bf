export { BankAccountScreen as default } from "@/screens/referrals/bank-account-screen";
