import helmet from "helmet";

/** Code, styles, fonts and tiles come from this server alone. */
function buildHelmetOptions({ corsOrigins, publicUrl }) {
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

/** Builds the middleware once. @fastify/helmet parses its options again on every request. */
export function addSecurityHeaders(http, config) {
  const setHeaders = helmet(buildHelmetOptions(config));
  http.addHook("onRequest", (request, reply, done) => setHeaders(request.raw, reply.raw, done));
}
