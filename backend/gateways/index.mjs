import { createKannelGateway } from "./kannel.mjs";
import { createSmtpGateway } from "./smtp.mjs";

export const createGateways = (config) => ({
  sms: createKannelGateway(config),
  mail: createSmtpGateway(config)
});
