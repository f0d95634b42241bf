export const staffRoles = ["support", "finance", "admin"];

/** Who may do each kind of work, for the server's guards and the desk's sidebar alike. */
export const rolesFor = {
  support: ["support", "admin"],
  finance: ["finance", "admin"],
  admin: ["admin"]
};
