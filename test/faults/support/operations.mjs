import { once } from "node:events";
import http from "node:http";
import { text as readText } from "node:stream/consumers";

function listBodyFields(bodySchema = {}) {
  const variants = bodySchema.oneOf ?? bodySchema.anyOf ?? [bodySchema];
  const properties = Object.assign({}, ...variants.map((variant) => variant.properties));
  return Object.entries(properties).map(([name, schema]) => ({
    location: "body",
    name,
    schema,
    required: variants.every(({ required }) => required?.includes(name))
  }));
}

/** Returns the operations of an OpenAPI document, each with its access rule and its input fields. */
export const listOperations = ({ paths }) =>
  Object.entries(paths).flatMap(([pattern, pathItem]) =>
    Object.entries(pathItem).map(([verb, { security, parameters = [], requestBody }]) => {
      const method = verb.toUpperCase();
      const [access, roles] = Object.entries(security[0] ?? { public: [] })[0];
      const fields = [
        ...parameters.map((parameter) => ({ ...parameter, location: parameter.in })),
        ...listBodyFields(requestBody?.content["application/json"].schema)
      ];
      return { name: `${method} ${pattern}`, method, pattern, access, roles, fields };
    })
  );

const formatParameter = (value) => (typeof value === "string" ? value.toWellFormed() : JSON.stringify(value));

/** Returns `{status, text}`. `rawBody` replaces `body`. It uses node:http, which costs far less CPU than fetch. */
export async function sendRequest(backend, { method, pattern }, request) {
  const { token, path, query, body, headers, rawBody = JSON.stringify(body) } = request;
  const pathname = pattern.replace(/\{(\w+)\}/g, (_, name) =>
    encodeURIComponent(formatParameter(path[name]))
  );
  const search = new URLSearchParams(
    Object.entries(query).map(([name, value]) => [name, formatParameter(value)])
  );
  const payload = method === "GET" ? "" : rawBody;
  const outgoing = http.request(`${backend.url}/api${pathname}?${search}`, {
    method,
    headers: {
      "content-type": "application/json",
      "content-length": Buffer.byteLength(payload),
      ...(token && { authorization: `Bearer ${token}` }),
      ...headers
    }
  });
  const [response] = await once(outgoing.end(payload), "response");
  return { status: response.statusCode, text: await readText(response) };
}
