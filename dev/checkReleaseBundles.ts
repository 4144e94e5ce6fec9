// Exports the iOS and Android release bundles, and fails if either contains a module from dev/ or test/.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = '.cache/release';
const PLATFORMS = ['ios', 'android'];

const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
execFileSync(
  'npx',
  ['expo', 'export', ...platformArguments, '--source-maps', '--output-dir', OUTPUT_DIRECTORY],
  { stdio: 'inherit' },
);

for (const platform of PLATFORMS) {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const mapPath = path.join(
    directory,
    readdirSync(directory).find((name) => name.endsWith('.hbc.map')) ?? '',
  );
  const { sources } = JSON.parse(readFileSync(mapPath, 'utf8')) as { sources: string[] };
  if (!sources.includes('/src/App.tsx')) throw new Error(`${mapPath} does not list /src/App.tsx`);

  const developmentSources = sources.filter((source) => /^\/(dev|test)\//.test(source));
  if (developmentSources.length > 0)
    throw new Error(`The ${platform} bundle contains ${developmentSources.join(', ')}`);

  const megabytes = statSync(mapPath.replace(/\.map$/, '')).size / 1e6;
  console.log(
    `${platform}: ${sources.length} modules, ${megabytes.toFixed(1)} MB of bytecode, none from dev/`,
  );
}
