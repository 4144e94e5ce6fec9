import { spawnSync } from 'node:child_process';

process.exitCode =
  spawnSync('npx', ['jest', '--selectProjects', 'emulator', '--passWithNoTests'], { stdio: 'inherit' })
    .status ?? 1;
