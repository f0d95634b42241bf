/** Helmet's settings. Code, styles, fonts and tiles come from this server alone. */
export function securityHeaders({ corsOrigins, publicUrl }) {
  const secure = publicUrl.startsWith("https:");
  return {
    strictTransportSecurity: secure,
    crossOriginResourcePolicy: { policy: "same-site" },
    contentSecurityPolicy: {
      directives: {
        frameAncestors: ["'self'", ...corsOrigins],
        fontSrc: ["'self'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        // Drivers' photos live wherever the companion apps keep them.
        imgSrc: ["'self'", "data:", secure ? "https:" : "http:"],
        upgradeInsecureRequests: secure ? [] : null
      }
    }
  };
}
