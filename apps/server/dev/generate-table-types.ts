import path from 'node:path';
import { generate, PostgresDialect } from 'kysely-codegen';
import { createDatabase } from '../src/database/database.ts';
import { migrateDatabase } from '../src/database/migrate-database.ts';
import { createLogger } from '../src/logger.ts';
import { createTemporaryDatabase, dropDatabase } from './database-server.ts';

const databaseUrl = await createTemporaryDatabase();
const database = createDatabase(
  { DATABASE_URL: databaseUrl, TIME_ZONE: 'UTC' },
  createLogger('error'),
);

try {
  await migrateDatabase(database);
  await generate({
    db: database.withoutPlugins(),
    dialect: new PostgresDialect(),
    outFile: path.join(import.meta.dirname, '../src/database/tables.generated.ts'),
    camelCase: true,
    // Matches the type parsers in createDatabase.
    typeMapping: { date: 'string', timestamptz: 'string' },
    verify: process.argv.includes('--verify'),
  });
} finally {
  await database.destroy();
  await dropDatabase(databaseUrl);
}
