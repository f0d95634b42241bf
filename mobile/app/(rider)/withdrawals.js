export { WithdrawalsScreen as default } from "@/screens/referrals/withdrawals-screen";
