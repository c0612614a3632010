// Generates the list that the Licences screen shows.
import { format, resolveConfig } from 'prettier';
import { buildLicenseList, LICENSE_LIST_PATH } from './licenseList.mjs';
import { writeProjectFile } from './projectFiles.mjs';

const formatOptions = { ...(await resolveConfig(import.meta.filename)), parser: 'json' };
writeProjectFile(LICENSE_LIST_PATH, await format(JSON.stringify(buildLicenseList()), formatOptions));
