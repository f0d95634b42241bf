import { createKannelGateway } from "./kannel.mjs";
import { createSmtpGateway } from "./smtp.mjs";
import { createTravelPartner } from "./travelPartner.mjs";

export const createGateways = (config) => ({
  sms: createKannelGateway(config),
  mail: createSmtpGateway(config),
  travelPartners: config.travelPartners.map((partner) => createTravelPartner(partner, config))
});
