import { once } from 'node:events';
import express from 'express';
import { DEMO_LOGINS } from '../../dev/seed/demoLogins.js';
import { seedDemoData } from '../../dev/seed/seedDemoData.js';
import { fetchBody } from '../../dev/testing/apiClient.js';
import { createTestUser, setClock } from '../../dev/testing/fixtures.js';
import { startTestServer } from '../../dev/testing/startTestServer.js';
import {
  serializeSession,
  SESSION_STORAGE_KEY,
} from '../../dev/testing/storedSession.js';
import { PREVIEW_DIRECTORY, PROJECT_DIRECTORY } from './buildPreview.js';
import { launchBrowser } from './launchBrowser.js';

// The server and the browser start at this time, so results do not depend on the date.
const START_TIME = '2027-01-08T11:00:00+05:30';
const VIEWPORT_HEIGHTS = { 320: 640, 390: 800 };

// Runs in the browser. page.clock would also replace the timers and animation frames.
const offsetDate = offsetMs => {
  const SystemDate = Date;
  window.Date = class extends SystemDate {
    static now = () => SystemDate.now() + offsetMs;

    constructor(...dateArguments) {
      super(...(dateArguments.length > 0 ? dateArguments : [Date.now()]));
    }
  };
};

const replaceLocalStorage = ([key, value]) => {
  localStorage.clear();
  localStorage.setItem(key, value);
};

const servePreview = async () => {
  const app = express();
  app.get('/blank', (request, response) => response.send('<!doctype html>'));
  app.get('/dev/preview/index.bundle', (request, response) =>
    response.sendFile('index.js', { root: PREVIEW_DIRECTORY }),
  );
  app.use(
    express.static(`${PROJECT_DIRECTORY}dev/preview/public`, {
      index: 'preview.html',
    }),
    express.static(PREVIEW_DIRECTORY),
  );
  const httpServer = app.listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  return httpServer;
};

/** Returns the first demo shop, shaped as createTestShop returns one, and its customer. */
const signInDemoUsers = async server => {
  const users = {};
  for (const [role, { phone, name }] of Object.entries(DEMO_LOGINS)) {
    users[role] = await createTestUser(server, { phone, name });
  }
  const { customer, ...staff } = users;
  const shop = await fetchBody(
    staff.owner.get(`/shops/${staff.owner.staffRoles[0].shopId}`),
  );
  return { shop: { ...shop, ...staff }, customer };
};

/** Starts a seeded server, the built preview and Chromium. */
export const startPreview = async () => {
  const server = await startTestServer();
  await setClock(server, START_TIME);
  await seedDemoData(server.context);
  const httpServer = await servePreview();
  const origin = `http://127.0.0.1:${httpServer.address().port}`;
  const browser = await launchBrowser();

  const createPage = async () => {
    const page = await browser.newPage();
    await page.addInitScript(
      offsetDate,
      server.context.clock.getNow() - Date.now(),
    );
    await page.addInitScript(
      `window.previewApiUrl = ${JSON.stringify(server.baseUrl)}`,
    );
    return page;
  };

  /**
   * Opens a fresh install: signed out, as user, or as user in the staff role of shop.
   * Passing reusedPage is much faster than creating a page. handleApiRequest is a Playwright
   * route handler.
   */
  const openApp = async ({
    user,
    shop,
    locale = 'en',
    width = 390,
    height = VIEWPORT_HEIGHTS[width],
    handleApiRequest,
    reusedPage,
  } = {}) => {
    const session = {
      token: user?.token,
      user: user && (await fetchBody(user.get('/me'))),
      activeShopId: shop?.id,
      locale,
    };
    const page = reusedPage ?? (await createPage());
    await page.setViewportSize({ width, height });
    await page.context().setOffline(false);
    await page.unrouteAll({ behavior: 'ignoreErrors' });
    await page.goto(`${origin}/blank`);
    await page.evaluate(replaceLocalStorage, [
      SESSION_STORAGE_KEY,
      serializeSession(session),
    ]);
    if (handleApiRequest) {
      await page.route(`${server.baseUrl}/**`, handleApiRequest);
    }
    await page.goto(origin);
    await page.waitForFunction('window.navigationRef?.isReady()');
    return page;
  };

  const stopPreview = async () => {
    await browser.close();
    httpServer.close();
    await server.stopServer();
  };

  return {
    server,
    browser,
    ...(await signInDemoUsers(server)),
    createPage,
    openApp,
    stopPreview,
  };
};
