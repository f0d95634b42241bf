import { route } from "../../http/route.mjs";
import { bySize, estimateFares } from "./estimate.mjs";
import { listPackages, listRules } from "./queries.mjs";
import { estimate, planQuery, priceList } from "./schemas.mjs";

// Routing is the dearest thing that a visitor can ask for.
const VISITOR_SHARE = 0.2;

export function addFareRoutes(api, services) {
  const { config, db } = services;

  api.get(
    "/estimate",
    route("public", "Fares for a trip, each with a quote to book", {
      querystring: planQuery,
      gives: estimate,
      recognises: "rider",
      rateLimit: { max: ({ actor }) => Math.ceil(config.requestsPerMinute * (actor ? 1 : VISITOR_SHARE)) }
    }),
    ({ query, actor, language }) => estimateFares(services, query, { userId: actor?.id, language })
  );

  api.get("/fares", route("public", "The fare rules in force", { gives: priceList }), async () => {
    const [rules, packages] = await Promise.all([listRules(db), listPackages(db)]);
    return { rules: rules.sort(bySize), packages: packages.sort(bySize) };
  });
}
