import { stringify } from 'node:querystring';

export const createJsonBlob = text => new Blob([text], { type: 'application/json' });

function encodeBody(body) {
  const isEncoded = body === undefined || body instanceof FormData || body instanceof Blob;
  return isEncoded ? body : createJsonBlob(JSON.stringify(body));
}

/** Resolves to the status, and for a refusal also its `code`, `message` and `requestId`. */
export async function sendRequest(baseUrl, route, request) {
  const path = route.path.replace(/\{(\w+)\}/g, (_, name) =>
    encodeURIComponent(request.path[name]),
  );
  const response = await fetch(`${baseUrl}${path}?${stringify(request.query)}`, {
    method: route.method,
    headers: { 'accept-language': 'en', ...request.header },
    body: encodeBody(request.body),
  });
  const text = await response.text();
  return { status: response.status, ...(!response.ok && JSON.parse(text)) };
}
