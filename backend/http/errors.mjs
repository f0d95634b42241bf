import { DatabaseUnavailable } from "../db/unavailable.mjs";
import { Refusal } from "../refusal.mjs";
import { text } from "../text.mjs";

const RETRY_AFTER_SECONDS = 2;

const isTextKey = (message) => /^\w+:[\w.]+$/.test(message);

function describeInvalidInput(issues, t) {
  const problems = issues.slice(0, 20).map(({ instancePath, message }) => {
    const field = instancePath.slice(1).replaceAll("/", ".") || "body";
    return [field, isTextKey(message) ? t(message) : `${field}: ${message}`];
  });
  return { code: "invalidInput", message: problems[0][1], fields: Object.fromEntries(problems.toReversed()) };
}

export function describeRefusal({ code, textKey, field, details }, t) {
  const message = t(textKey, { replace: details });
  return {
    code,
    message,
    ...(field && { fields: { [field]: message } }),
    ...(Object.keys(details).length && { details })
  };
}

function asRefusal(error) {
  if (error instanceof Refusal) return error;
  if (error instanceof DatabaseUnavailable) return new Refusal(503, "http:unavailable");
  if (error.statusCode === 413) return new Refusal(413, "http:tooLarge");
  if (error.statusCode < 500) return new Refusal(error.statusCode, "http:malformed");
  return new Refusal(500, "http:internal");
}

export function answerError(error, request, reply) {
  const t = text.getFixedT(request.language);
  reply.header("x-request-id", request.id);
  if (error.validation) return reply.code(400).send({ error: describeInvalidInput(error.validation, t) });

  const refusal = asRefusal(error);
  if (refusal.status >= 500 && refusal !== error) request.log.error({ err: error }, "request failed");
  if (refusal.status === 503) reply.header("retry-after", RETRY_AFTER_SECONDS);
  if (refusal.details.retryAfter) reply.header("retry-after", refusal.details.retryAfter);
  return reply.code(refusal.status).send({ error: describeRefusal(refusal, t) });
}
