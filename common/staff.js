export const staffRoles = ["support", "finance", "admin"];

/** Who may do each kind of work, for the server's guards and the desk's sidebar alike. */
export const rolesFor = {
  support: ["support", "admin"],
  finance: ["finance", "admin"],
  admin: ["admin"]
};

/** Why a ride needs staff, most pressing first, with the minutes after which it does. */
export const stuckAfterMinutes = { reportedEnded: 0, endedLate: 3, silent: 10, notStarted: 30, overdue: 60 };

/** A final fare within this share of its estimate counts as close. */
export const CLOSE_PERCENT = 10;

/** Every audit action, mapped to the type of record that its `subject` identifies. */
export const auditSubjectTypes = {
  signIn: "member",
  "member.add": "member",
  "member.remove": "member",
  acknowledgeEmergency: "ticket",
  replyToTicket: "ticket",
  closeTicket: "ticket",
  suspendDriver: "driver",
  reinstateDriver: "driver",
  saveHoliday: "holiday",
  removeHoliday: "holiday",
  answerRideWatch: "ride",
  "ride.assign": "ride",
  "ride.replaceDriver": "ride",
  "ride.cancel": "ride",
  "ride.end": "ride",
  "ride.lowerFare": "ride",
  "travel.reconcile": "travelOrder",
  "bankAccount.viewNumber": "rider",
  "bankAccount.verify": "rider",
  "bankAccount.reject": "rider",
  "payoutBatch.create": "batch",
  "payoutBatch.download": "batch",
  "withdrawal.pay": "withdrawal",
  "withdrawal.reject": "withdrawal",
  "fareRule.save": "fareRule",
  "promo.add": "promo",
  "promo.save": "promo",
  "promo.end": "promo"
};
