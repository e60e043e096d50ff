// Saves a small workshop in this release's schema. Later releases must open it, so it is remade only before a release.
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { createBackup } from '../../../src/backup/createBackup';
import { storageOf } from '../../../src/cli/storage';
import { SCHEMA_VERSION } from '../../../src/database/migrate';
import { openShop } from '../../support/shop';
import { setFullScene } from '../../support/sweep/scene';

const file = join(import.meta.dirname, `../../fixtures/releases/schema-${SCHEMA_VERSION}.tar.gz`);
const storage = storageOf({ DATA_DIR: mkdtempSync(join(tmpdir(), 'tuning-fixture-')) });
const shop = await openShop({ location: storage.location, config: { dataDir: storage.dataDir } });
await setFullScene(shop).finally(shop.close);
mkdirSync(dirname(file), { recursive: true });
rmSync(file, { force: true });
await createBackup(storage, file);
rmSync(storage.dataDir, { recursive: true });
console.log(`Made ${file}`);
