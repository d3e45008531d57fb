import path from 'node:path';
import { Kysely, PostgresDialect } from 'kysely';
import { generate, PostgresDialect as GeneratorDialect } from 'kysely-codegen';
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
    // The generator's own queries have camelCase aliases, which `database` would rename.
    db: new Kysely({ dialect: new PostgresDialect({ pool: database.pool }) }),
    dialect: new GeneratorDialect(),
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
