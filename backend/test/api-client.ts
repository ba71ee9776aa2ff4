import { randomUUID } from 'node:crypto';

/** A JSON client for one caller. Each method resolves to `{status, body, headers}`. */
export function createApiClient(baseUrl: string, token?: string) {
  const deviceId = randomUUID();

  async function sendRequest(method: string, path: string, body?: unknown, headers = {}) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(baseUrl + path, {
      method,
      body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
      headers: {
        'accept-language': 'en',
        'x-device-id': deviceId,
        ...(isJson && { 'content-type': 'application/json' }),
        ...(token && { authorization: `Bearer ${token}` }),
        ...headers,
      },
    });
    const text = await response.text();
    const hasJsonBody = text !== '' && response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: hasJsonBody ? JSON.parse(text) : text,
    };
  }

  return {
    deviceId,
    sendRequest,
    get: (path: string, headers = {}) => sendRequest('GET', path, undefined, headers),
    post: (path: string, body?: unknown, headers = {}) => sendRequest('POST', path, body, headers),
    put: (path: string, body?: unknown) => sendRequest('PUT', path, body),
    patch: (path: string, body?: unknown) => sendRequest('PATCH', path, body),
    delete: (path: string) => sendRequest('DELETE', path),
  };
}

export const createEmail = () => `${randomUUID()}@example.test`;

/** Signs in through the real routes. `findCode` reads the code that was sent to an address. */
export async function signInClient(
  baseUrl: string,
  findCode: (email: string) => unknown,
  email = createEmail(),
) {
  const visitor = createApiClient(baseUrl);
  await visitor.post('/auth/code', { email });
  const { status, body } = await visitor.post('/auth/login', {
    email,
    code: await findCode(email),
  });
  if (status !== 200) throw new Error(`Sign-in of ${email} returned ${status}: ${body.message}`);
  return { ...createApiClient(baseUrl, body.token), id: body.user.id, email, token: body.token };
}
