/**
 * Calls the API with a bearer token. `get`, `post` and the like give the body, or throw an error
 * with the refusal's `status`, `code`, `fields` and `details`.
 */
export function createCaller(baseUrl, token, sendRequest = fetch) {
  async function call(method, path, body, headers) {
    const response = await sendRequest(baseUrl + path, {
      method,
      body: body && JSON.stringify(body),
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body && { "content-type": "application/json" }),
        ...headers
      }
    });
    const answer = await response.json();
    if (response.ok) return answer;
    throw Object.assign(new Error(), answer.error, { status: response.status, call: `${method} ${path}` });
  }

  const sender = (method) => (path, body, headers) => call(method, path, body, headers);

  return {
    token,
    get: (path, query, headers) =>
      call("GET", query ? `${path}?${new URLSearchParams(query)}` : path, undefined, headers),
    post: sender("POST"),
    put: sender("PUT"),
    patch: sender("PATCH"),
    delete: sender("DELETE")
  };
}
