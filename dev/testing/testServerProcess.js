// Runs a test server for a parent process, and removes it when the parent disconnects.
import { startTestServer } from './startTestServer.js';

const { baseUrl, stopServer } = await startTestServer();
process.once('disconnect', stopServer);
process.send({ baseUrl });
