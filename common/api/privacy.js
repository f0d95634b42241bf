export const privacyApi = (http) => ({
  exportData: () => http.get("/me/data"),
  /** Ends every session, and gives `{eraseAt}`. */
  requestDeletion: () => http.post("/me/deletion"),
  /** Gives the user. Until then, a rider with `deletionRequestedAt` can change nothing. */
  keepAccount: () => http.delete("/me/deletion")
});
