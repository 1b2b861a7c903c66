import express from 'express';
import supertest from 'supertest';
import { compressText } from '../src/middleware/compressText.js';

const LONG_TEXT = 'தங்கம் '.repeat(500);

const fetchResponse = (body, acceptedEncoding = 'gzip') => {
  const app = express().use(compressText, (request, response) =>
    response.send(body),
  );
  return supertest(app).get('/').set('Accept-Encoding', acceptedEncoding);
};

test('a long JSON body is compressed', async () => {
  const { headers, body } = await fetchResponse({ text: LONG_TEXT });

  expect(headers).toMatchObject({
    'content-encoding': 'gzip',
    'content-type': 'application/json; charset=utf-8',
    vary: 'Accept-Encoding',
  });
  expect(body).toEqual({ text: LONG_TEXT });
});

test('a compressed HTML body keeps its content type', async () => {
  const { headers } = await fetchResponse(LONG_TEXT);

  expect(headers['content-type']).toBe('text/html; charset=utf-8');
});

test.each([
  ['a short body', 'Short', 'gzip'],
  ['a binary body', Buffer.from(LONG_TEXT), 'gzip'],
  ['a body for a client without gzip', LONG_TEXT, 'identity'],
])('%s is not compressed', async (_, body, acceptedEncoding) => {
  const { headers } = await fetchResponse(body, acceptedEncoding);

  expect(headers['content-encoding']).toBeUndefined();
});
