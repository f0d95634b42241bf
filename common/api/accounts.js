/** An `address` is `{phone}` or `{email}`. */
export const accountsApi = (http) => ({
  sendCode: (address) => http.post("/auth/code", address),
  verifyCode: (address, code) => http.post("/auth/verify", { ...address, code }),
  signOut: ({ everywhere = false } = {}) => http.post("/auth/sign-out", { everywhere }),
  me: () => http.get("/me"),
  updateProfile: (changes) => http.patch("/me", changes),
  sendAddressCode: (address) => http.post("/me/address/code", address),
  confirmAddress: (address, code) => http.post("/me/address/verify", { ...address, code })
});
