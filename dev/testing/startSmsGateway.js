import { once } from 'node:events';
import { createServer } from 'node:http';
import { text as readText } from 'node:stream/consumers';

/** Starts a loopback HTTP server that records requests. Tests may replace sendResponse. */
export const startSmsGateway = async () => {
  const gateway = {
    requests: [],
    sendResponse: response => response.end('{"status":"queued"}'),
  };
  const httpServer = createServer(async (request, response) => {
    const { method, url, headers } = request;
    gateway.requests.push({
      method,
      url,
      headers,
      body: await readText(request),
    });
    gateway.sendResponse(response);
  }).listen(0, '127.0.0.1');
  await once(httpServer, 'listening');

  gateway.url = `http://127.0.0.1:${httpServer.address().port}`;
  gateway.stopGateway = () => {
    httpServer.close();
    httpServer.closeAllConnections();
  };
  return gateway;
};
