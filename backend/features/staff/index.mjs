import { hashToken } from "../../secrets.mjs";
import { addAdminRoutes } from "./adminRoutes.mjs";
import { anonymizeAuditSubject, deleteOldStaffSessions, findStaffSession } from "./queries.mjs";
import { addStaffRoutes } from "./routes.mjs";

export const createFeature = (services) => ({
  routes(api) {
    addStaffRoutes(api, services);
    addAdminRoutes(api, services);
  },
  authenticators: { staff: (token) => findStaffSession(services.db, hashToken(token), services.clock.now()) },
  listeners: { "account.erasing": anonymizeAuditSubject, "data.expiring": deleteOldStaffSessions }
});
