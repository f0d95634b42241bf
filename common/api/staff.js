export const staffApi = (http) => ({
  sendCode: ({ email }) => http.post("/staff/auth/code", { email }),
  /** Gives `{token, member: {id, email, role}}`. */
  verifyCode: ({ email }, code) => http.post("/staff/auth/verify", { email, code }),
  signOut: () => http.post("/staff/auth/sign-out"),
  me: () => http.get("/staff/me"),
  figures: () => http.get("/staff/figures"),

  /** For admins, as are the two below. An entry has a `subjectLabel`; its `details` may hold `name`, `from` and `to`. */
  audit: (cursor) => http.get("/staff/audit", { params: { cursor } }),
  members: () => http.get("/staff/members"),
  removeMember: (id) => http.delete(`/staff/members/${id}`)
});
