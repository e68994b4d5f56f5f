import { readFileSync, readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { bindMigrationAwareSqlAdapterFactory } from '@prisma/driver-adapter-utils';
import * as engine from '@prisma/schema-engine-wasm/schema_engine_bg';
import { PrismaPGlite } from 'pglite-prisma-adapter';

const schemaDir = join(import.meta.dirname, '../../prisma/schema');

// The package's own entry needs a bundler that imports WebAssembly.
async function loadEngine() {
  const glue = createRequire(import.meta.url).resolve('@prisma/schema-engine-wasm/schema_engine_bg');
  const { instance } = await WebAssembly.instantiate(
    readFileSync(join(dirname(glue), 'schema_engine_bg.wasm')),
    {
      './schema_engine_bg.js': engine,
    },
  );
  engine.__wbg_set_wasm(instance.exports);
  instance.exports.__wbindgen_start();
}

await loadEngine();

/** The SQL that would bring a PGlite database in line with the Prisma schema. */
export async function sqlToMatchSchema(pglite) {
  const files = readdirSync(schemaDir).map((path) => ({
    path,
    content: readFileSync(join(schemaDir, path), 'utf8'),
  }));
  const schemaEngine = await engine.SchemaEngine.new(
    { datamodels: files.map(({ path, content }) => [path, content]) },
    () => {},
    bindMigrationAwareSqlAdapterFactory(new PrismaPGlite(pglite)),
  );
  const { stdout } = await schemaEngine.diff({
    from: { tag: 'schemaDatasource', files, configDir: schemaDir },
    to: { tag: 'schemaDatamodel', files },
    script: true,
    exitCode: null,
    filters: { externalTables: ['public.pgmigrations'], externalEnums: [] },
  });
  return stdout.trim();
}
