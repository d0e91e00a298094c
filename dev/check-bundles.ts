import { readFile, stat } from 'node:fs/promises';

import { exportBundles, findBundlePath } from './expo-cli';

const PLATFORMS = ['ios', 'android'];
const FORBIDDEN_SOURCE = /^\/(dev|test|server|e2e|bench)\//;
const ENTRY_SOURCE = '/index.ts';

/** Returns a platform's bundle size, and its files as paths from the repository's root with a leading slash. */
async function readBundle(platform: string): Promise<{ byteCount: number; sources: string[] }> {
  const bundlePath = await findBundlePath('.', platform);
  const { sources } = JSON.parse(await readFile(`${bundlePath}.map`, 'utf8')) as { sources: string[] };
  return { byteCount: (await stat(bundlePath)).size, sources };
}

await exportBundles('.', ['--source-maps', '--no-bytecode'], 'https://api.charmade.example');

for (const platform of PLATFORMS) {
  const { byteCount, sources } = await readBundle(platform);
  if (!sources.includes(ENTRY_SOURCE)) throw new Error(`The ${platform} source map does not list ${ENTRY_SOURCE}`);
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
  if (forbiddenSources.length > 0) throw new Error(`The ${platform} bundle holds ${forbiddenSources.join(', ')}`);
  console.log(
    `${platform}: ${Math.round(byteCount / 1_000)} kB, ${sources.length} files, none from dev/, test/ or server/`,
  );
}
