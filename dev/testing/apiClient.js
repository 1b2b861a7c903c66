import { randomUUID } from 'node:crypto';
import supertest from 'supertest';

/** Each method returns a supertest request. POST sends a new Idempotency-Key. */
export const createApiClient = ({ baseUrl }, token) => {
  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  const createRequest = (method, path) =>
    supertest(baseUrl)[method](path).set(headers);
  return {
    get: (path, query = {}) => createRequest('get', path).query(query),
    post: (path, body) =>
      createRequest('post', path)
        .set('Idempotency-Key', randomUUID())
        .send(body),
    put: (path, body) => createRequest('put', path).send(body),
    patch: (path, body) => createRequest('patch', path).send(body),
    delete: path => createRequest('delete', path),
  };
};

/** Sends request and returns the response body. Throws unless the status is 2xx. */
export const fetchBody = async request => {
  const response = await request;
  if (!response.ok) {
    throw new Error(
      `${request.method} ${request.url} returned ${response.status}: ${response.text}`,
    );
  }
  return response.body;
};

/** Returns "409 SOME_CODE" for an error response, or "200" for a successful one. */
export const getOutcome = ({ status, body }) =>
  [status, body.error?.code].filter(Boolean).join(' ');
