// `npm run dev`: prepares the database, then runs the API and Metro until Ctrl-C.
import concurrently from 'concurrently';
import { migrateDatabase } from '../server/src/db/migrate.js';
import { createDatabaseIfMissing } from './database.js';
import { DEV_ENVIRONMENT } from './environment.js';
import { DEMO_LOGINS } from './seed/demoLogins.js';
import { isDatabaseEmpty, seedDemoData } from './seed/seedDemoData.js';
import { createDevContext } from './startDevServer.js';

const { DATABASE_URL, PORT, METRO_PORT, EXPO_PUBLIC_API_URL } = DEV_ENVIRONMENT;
const apiUrl = EXPO_PUBLIC_API_URL ?? `http://localhost:${PORT}`;

const prepareDatabase = async () => {
  try {
    await createDatabaseIfMissing(DATABASE_URL);
  } catch (error) {
    console.error(
      `Cannot reach PostgreSQL (${error.message || error.code}). Start it, or set DATABASE_URL.`,
    );
    process.exit(1);
  }
  const context = createDevContext();
  await migrateDatabase(context);
  if (await isDatabaseEmpty(context.pool)) {
    console.log('Adding demo data...');
    await seedDemoData(context);
  }
  await context.pool.end();
};

const printInstructions = () => {
  console.log(`\nPreview: http://localhost:${METRO_PORT}/preview.html`);
  console.log(
    `Sign-in codes appear below and at ${apiUrl}/dev\n\nTest logins:`,
  );
  for (const { phone, description } of Object.values(DEMO_LOGINS)) {
    console.log(`  ${phone}  ${description}`);
  }
  console.log();
};

await prepareDatabase();
printInstructions();

const { result } = concurrently(
  [
    { name: 'api', command: 'node --watch dev/server.js' },
    {
      name: 'metro',
      command: `expo start --port ${METRO_PORT}`,
      env: {
        EXPO_PUBLIC_API_URL: apiUrl,
        EXPO_PUBLIC_FOLDER: 'dev/preview/public',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
      },
    },
  ],
  { killOthersOn: ['success', 'failure'] },
);
await result.catch(() => {
  process.exitCode = 1;
});
