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

/** An API response is never a document, and the headers for documents are larger than a poll's body. */
const API_OVERRIDES = {
  contentSecurityPolicy: {
    useDefaults: false,
    directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] }
  },
  crossOriginOpenerPolicy: false,
  originAgentCluster: false,
  referrerPolicy: false,
  xDnsPrefetchControl: false,
  xDownloadOptions: false,
  xFrameOptions: false,
  xPermittedCrossDomainPolicies: false,
  xXssProtection: false
};

/** Builds each middleware once. @fastify/helmet parses its options again on every request. */
export function addSecurityHeaders(http, config) {
  const options = buildHelmetOptions(config);
  const setPageHeaders = helmet(options);
  const setApiHeaders = helmet({ ...options, ...API_OVERRIDES });
  http.addHook("onRequest", (request, reply, done) => {
    const setHeaders = request.url.startsWith("/api/") ? setApiHeaders : setPageHeaders;
    setHeaders(request.raw, reply.raw, done);
  });
}
