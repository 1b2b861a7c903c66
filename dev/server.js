// Development entry point: the API with the fakes handed in.
import { createFakeSmsSender } from './fakes/fakeSmsSender.js';
import { createDevContext, startDevServer } from './startDevServer.js';

const context = createDevContext({
  smsSender: createFakeSmsSender({
    onMessage: ({ phone, code }) =>
      console.log(
        `Sign-in code for the number ending ${phone.slice(-4)}: ${code}`,
      ),
  }),
});
const { port } = await startDevServer(context);
console.log(`API listening on http://${context.config.host}:${port}`);
