import { addHoursRoutes } from "./routes.mjs";

export const createFeature = (services) => ({ routes: (api) => addHoursRoutes(api, services) });
