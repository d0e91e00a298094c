import { writeFile } from 'node:fs/promises';

import { REFERENCE_PATH, renderApiReference } from './render-reference';

await writeFile(REFERENCE_PATH, await renderApiReference());
