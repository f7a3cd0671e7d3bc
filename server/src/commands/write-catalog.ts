import { writeFile } from 'node:fs/promises';
import { CITIES, REGIONS } from '../catalog/cities.data.js';
import { DOMAIN_LABELS } from '../catalog/domains.js';

// Writes the part of the catalog that the app bundles.

const outputPath = process.argv[2];
if (!outputPath) {
  throw new Error('OUTPUT_PATH is missing. Usage: write-catalog OUTPUT_PATH');
}

const catalog = {
  cities: CITIES.map(([name, ...aliases]) => ({ name, aliases })),
  regions: REGIONS,
  domainLabels: DOMAIN_LABELS,
};
await writeFile(outputPath, `${JSON.stringify(catalog, null, 2)}\n`);
