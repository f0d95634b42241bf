import { addPriceRoutes } from "./routes.mjs";

export const createFeature = (services) => ({ routes: (api) => addPriceRoutes(api, services) });
