import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { mapDistricts, type Database } from '@basswood/db';
import { eq } from 'drizzle-orm';
import { addDistrict, readDistrictFile } from './districts';

/** Adds each GeoJSON file of `directory` that has not been added yet. */
export async function importBundledDistricts(db: Database, directory: string): Promise<void> {
  const fileNames = (await readdir(directory)).filter((fileName) => fileName.endsWith('.geojson'));
  for (const fileName of fileNames) {
    const file = await readDistrictFile(join(directory, fileName));
    const isImported = (await db.$count(mapDistricts, eq(mapDistricts.fileHash, file.hash))) > 0;
    if (!isImported) await addDistrict(db, file);
  }
}
