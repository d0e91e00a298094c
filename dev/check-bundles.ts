import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { REPOSITORY_ROOT, runExpo } from './expo-cli';

const PLATFORMS = ['ios', 'android'];
const FORBIDDEN_SOURCE = /^\/(dev|test|server|e2e|bench)\//;
const ENTRY_SOURCE = '/index.ts';

/** Returns the files in a platform's bundle, as paths from the repository's root with a leading slash. */
async function listBundleSources(platform: string): Promise<string[]> {
  const directory = path.join(REPOSITORY_ROOT, 'dist/_expo/static/js', platform);
  const mapNames = (await readdir(directory)).filter((name) => name.endsWith('.map'));
  const maps = await Promise.all(mapNames.map((name) => readFile(path.join(directory, name), 'utf8')));
  return maps.flatMap((map) => (JSON.parse(map) as { sources: string[] }).sources);
}

await runExpo('.', ['export', '--source-maps', '--no-bytecode'], {
  env: { EXPO_PUBLIC_API_URL: 'https://api.charmade.example' },
});

for (const platform of PLATFORMS) {
  const sources = await listBundleSources(platform);
  if (!sources.includes(ENTRY_SOURCE)) throw new Error(`The ${platform} source map does not list ${ENTRY_SOURCE}`);
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
  if (forbiddenSources.length > 0) throw new Error(`The ${platform} bundle holds ${forbiddenSources.join(', ')}`);
  console.log(`${platform}: ${sources.length} files, none from dev/, test/ or server/`);
}
