import { writeFileSync } from 'node:fs';

import { buildLicenses } from '@/scripts/licenses/buildLicenses';

writeFileSync('assets/licenses.json', `${JSON.stringify(buildLicenses(), null, 2)}\n`);
