import * as z from "zod";

/**
 * A route's options: who may call it, its line in the contract, the schemas of its `params`,
 * `querystring` and `body`, and what it `gives`. Only the fields in `gives` leave the server.
 */
export const route = (
  access,
  summary,
  { gives = z.object({}), roles, recognises, rateLimit, ...takes } = {}
) => ({
  config: { access, roles, recognises, rateLimit },
  schema: { summary, ...takes, response: { 200: gives } }
});
