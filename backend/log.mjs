import pino from "pino";

// PostgreSQL's and axios's errors carry the row or request at fault, so only these fields are kept.
const err = ({ name, code, stack }) => ({ name, code, stack });

export const createLog = ({ logLevel }) => pino({ level: logLevel, serializers: { err } });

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
