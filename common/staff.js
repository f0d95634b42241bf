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
