/** Secrets for a developer's own machine. Production has no defaults for these. */
export const devSettings = {
  APP_SECRET: "development-only-app-secret",
  DATA_KEY: "de".repeat(32),
  COMPANION_KEY: "development-only-companion-key",
  SUPPORT_PHONE: "+918000000000"
};
