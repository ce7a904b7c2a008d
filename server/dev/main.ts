import { parseArgs } from 'node:util';
import { buildApp } from '../src/app.ts';
import { systemClock } from '../src/lib/clock.ts';
import { startServer } from '../src/server.ts';
import { runEntryPoint } from '../src/startup.ts';
import { createDevelopmentConfig } from './config.ts';
import { createTemporaryStorage, prepareDatabase } from './databases.ts';
import { loadDemoDataOnce } from './demo/index.ts';
import { TEST_LOGINS } from './demo/users.ts';
import { createDevelopmentDependencies } from './dependencies.ts';
import { registerDevelopmentRoutes } from './routes.ts';
import { startSmtpInbox } from './smtpInbox.ts';

const { values: options } = parseArgs({
  options: {
    // Use a new database and media directory, and delete both on exit.
    temporary: { type: 'boolean' },
    'skip-demo-data': { type: 'boolean' },
  },
});

async function startDevelopmentServer(): Promise<void> {
  const baseConfig = createDevelopmentConfig();
  const temporaryStorage = options.temporary ? await createTemporaryStorage(baseConfig.DATABASE_URL) : undefined;
  if (!temporaryStorage) {
    await prepareDatabase(baseConfig.DATABASE_URL);
  }

  const inbox = await startSmtpInbox(mail => console.log(`Mail to ${mail.to}: ${mail.subject}`));
  const config = { ...baseConfig, ...temporaryStorage?.config, SMTP_URL: inbox.smtpUrl };
  if (!options['skip-demo-data']) {
    await loadDemoDataOnce(config);
  }

  const dependencies = createDevelopmentDependencies(config, systemClock);
  const app = await buildApp(dependencies);
  registerDevelopmentRoutes(app, inbox, dependencies.pushSender);
  await startServer(app, dependencies, async () => {
    await inbox.close();
    await temporaryStorage?.deleteStorage();
  });

  console.log(`API: ${config.PUBLIC_URL}`);
  for (const { email, description } of TEST_LOGINS) {
    console.log(`Test login: ${email} (${description})`);
  }
}

await runEntryPoint(startDevelopmentServer);
