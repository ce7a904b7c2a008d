/** Runs before the development server, whose watch mode would keep waiting after a failed start. */
import { createDevelopmentConfig } from './config.ts';
import { checkDatabaseConnection } from './databases.ts';

try {
  await checkDatabaseConnection(createDevelopmentConfig().DATABASE_URL);
} catch (error) {
  console.error((error as Error).message);
  process.exit(1);
}
