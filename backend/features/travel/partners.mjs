import { PartnerFailure } from "../../gateways/travelPartner.mjs";
import { Refusal } from "../../refusal.mjs";

/** The partner's answer to `question(partner)`, or undefined when no usable one came. */
export async function tryPartner({ gateways, log }, partnerId, question) {
  try {
    const partner = gateways.travelPartners.find(({ id }) => id === partnerId);
    if (!partner) throw new PartnerFailure(`${partnerId}: no longer in TRAVEL_PARTNERS`);
    return await question(partner);
  } catch (error) {
    if (!(error instanceof PartnerFailure)) throw error;
    log.warn({ cause: error.message }, "travel partner failed");
  }
}

export async function askPartner(services, partnerId, question) {
  const answer = await tryPartner(services, partnerId, question);
  if (answer === undefined) throw new Refusal(503, "travel:partnerSilent");
  return answer;
}

export const partnersFor = ({ gateways }, mode) =>
  gateways.travelPartners.filter(({ modes }) => modes.includes(mode));

/** Asks all of a mode's partners side by side for a list, and joins the lists that arrive. */
export async function askEveryPartner(services, mode, question) {
  const partners = partnersFor(services, mode);
  if (!partners.length) throw new Refusal(409, "travel:modeUnavailable");
  const answers = await Promise.all(partners.map(({ id }) => tryPartner(services, id, question)));
  const lists = answers.filter(Boolean);
  if (!lists.length) throw new Refusal(503, "travel:partnerSilent");
  return { rows: lists.flat(), partial: lists.length < partners.length };
}
