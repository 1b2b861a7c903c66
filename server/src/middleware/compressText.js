import { constants, gzipSync } from 'node:zlib';

// A shorter body fits about two TCP segments, so it would not arrive sooner.
const MIN_COMPRESSED_LENGTH = 2000;

/**
 * Gzips text bodies synchronously. They are at most one page of a list, which compresses in
 * less time than a zlib stream spends on its thread pool round trips.
 */
export const compressText = (request, response, next) => {
  const sendBody = response.send.bind(response);
  response.send = body => {
    if (typeof body !== 'string' || body.length < MIN_COMPRESSED_LENGTH) {
      return sendBody(body);
    }
    response.vary('Accept-Encoding');
    if (!request.acceptsEncodings('gzip')) {
      return sendBody(body);
    }
    response.type(response.get('Content-Type') ?? 'html');
    response.set('Content-Encoding', 'gzip');
    return sendBody(gzipSync(body, { level: constants.Z_BEST_SPEED }));
  };
  next();
};
