import { existsSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { z } from 'zod';
import contractsManifest from '../../contracts/package.json';
import frontendManifest from '../package.json';
import themes from '../src/theme/themes.json';
import { readProjectFile } from './projectFiles.mjs';

interface LicenseEntry {
  name: string;
  /** Null for a font. */
  version: string | null;
  license: string;
}

export const LICENSE_LIST_PATH = 'src/assets/licenses.json';

const FONT_LICENSE = 'OFL-1.1';
const manifestSchema = z.object({ name: z.string(), version: z.string(), license: z.string() });

function readPackageEntry(packageName: string): LicenseEntry {
  // require.resolve would fail for a package whose `exports` omits package.json.
  const manifestPath = createRequire(import.meta.url)
    .resolve.paths(packageName)
    ?.map((directory) => path.join(directory, packageName, 'package.json'))
    .find(existsSync);
  if (!manifestPath) throw new Error(`Package ${packageName} is not installed`);
  return manifestSchema.parse(JSON.parse(readProjectFile(manifestPath)));
}

/** Lists the fonts, then the direct runtime dependencies of the app and of the contracts that it bundles. */
export function buildLicenseList(): LicenseEntry[] {
  const fontFamilies = [...new Set(themes.flatMap(({ fonts }) => [fonts.display, fonts.body]))].sort();
  const packageNames = Object.keys({ ...frontendManifest.dependencies, ...contractsManifest.dependencies })
    .filter((packageName) => packageName !== contractsManifest.name)
    .sort();
  return [
    ...fontFamilies.map((name) => ({ name, version: null, license: FONT_LICENSE })),
    ...packageNames.map(readPackageEntry),
  ];
}
