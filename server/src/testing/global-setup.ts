import { createTables, embeddedTemplate, postgresDatabase } from './databases';

// Migrating takes seconds, so every test server copies one database that is migrated here.
export default async function setup() {
  if (!process.env.TEST_DATABASE_URL) return void (await embeddedTemplate());
  const template = await postgresDatabase();
  await createTables(template.url);
  process.env.TEST_DATABASE_TEMPLATE = template.name;
  return template.drop;
}
