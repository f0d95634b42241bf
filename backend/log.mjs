import pino from "pino";

// Quoted values, mail and web addresses, tokens, and numbers as long as an OTP.
const TELLING = /".*"|(?<!\S)\S*(@|:\/\/|\d{4}|[\w-]{32})\S*/gs;

/** An error can carry or quote the row or request at fault, so only its kind and its place are kept. */
export const describeError = ({ name, code, constraint, message = "", stack = "" }) => ({
  name,
  code,
  constraint,
  message: message.replace(TELLING, "…"),
  stack: stack
    .replace(message, "")
    .match(/^ +at .*/gm)
    ?.join("\n")
});

export const createLog = ({ logLevel }) =>
  pino({ level: logLevel, serializers: { err: describeError, req: ({ method }) => ({ method }) } });

/** Logs a route's pattern and never its address, which can hold a token or a place. */
export function logRequest(request, reply, done) {
  request.log.info({
    method: request.method,
    route: request.routeOptions.url,
    status: reply.statusCode,
    ms: Math.round(reply.elapsedTime)
  });
  done();
}
