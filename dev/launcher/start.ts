import { spawnSync } from 'node:child_process';

process.exitCode =
  spawnSync('npx', ['expo', 'start', 'dev', '--dev-client', '--web', ...process.argv.slice(2)], {
    stdio: 'inherit',
  }).status ?? 1;
