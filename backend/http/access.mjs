import { Refusal } from "../refusal.mjs";

/**
 * Every route names who may call it in `config.access`: "public", or one of the features'
 * authenticators. `config.roles` narrows that. The caller becomes `request.actor`, on a public
 * route only if it `recognises` such callers.
 */
export function guardAccess(api, authenticators) {
  api.decorateRequest("actor", null);

  api.addHook("onRoute", (route) => {
    const { access, roles } = route.config ?? {};
    if (access !== "public" && !authenticators[access]) {
      throw new Error(`${route.method} ${route.url} does not say who may call it`);
    }
    const security = access === "public" ? [] : [{ [access]: roles ?? [] }];
    route.schema = { ...route.schema, security };
  });

  api.addHook("onRequest", async (request) => {
    const { access, roles, recognises } = request.routeOptions.config;
    const authenticate = authenticators[recognises ?? access];
    if (!authenticate) return;
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? "")?.[1];
    request.actor = token && (await authenticate(token));
    if (access === "public") return;
    if (!request.actor) throw new Refusal(401, "http:signedOut");
    if (roles && !roles.includes(request.actor.role)) throw new Refusal(403, "http:forbidden");
  });
}
