// The entry point of `npm run map:add`, which `npm run build` bundles as dist/map-add.mjs.
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { nameSchema } from '@basswood/core/records';
import { createDatabase } from '@basswood/db';
import { DrizzleQueryError } from 'drizzle-orm';
import { describeError } from '../process';
import { addDistrict, readDistrictFile } from './districts';
import { formatImportReport } from './import-report';

const DEFAULT_DATABASE_URL = 'postgres://localhost/basswood';
const DATABASE_HINT = 'Check DATABASE_URL, and start the server once so that it creates its tables.';
const USAGE = 'Usage: npm run map:add -- FILE.geojson [--name "District name"]';

async function runCommand(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { name: { type: 'string' } },
  });
  if (positionals.length !== 1) throw new Error(USAGE);

  // npm runs scripts in the project root, and passes the caller's directory as INIT_CWD.
  const file = await readDistrictFile(resolve(process.env.INIT_CWD ?? '.', positionals[0]));
  const name = nameSchema.safeParse(values.name ?? file.name);
  if (!name.success) throw new Error(`Invalid --name: ${name.error.issues[0].message}`);

  const db = createDatabase(process.env.DATABASE_URL || DEFAULT_DATABASE_URL);
  try {
    const result = await addDistrict(db, { ...file, name: name.data });
    console.log(formatImportReport(name.data, result));
    if (result.buildings.length === 0) throw new Error('The file has no buildings, so nothing was added.');
  } finally {
    await db.$client.end();
  }
}

try {
  await runCommand();
} catch (error) {
  // The message of a failed query lists every parameter, which here is the whole district.
  const isQueryError = error instanceof DrizzleQueryError;
  console.error(isQueryError ? `${describeError(error.cause)}\n${DATABASE_HINT}` : describeError(error));
  process.exitCode = 1;
}
