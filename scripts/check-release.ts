// Exports the production bundles and generates the native projects, without any SDK.
import {
  cpSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { TEST_PASSWORD } from '../dev/test-logins/test-logins';
import { runCommand, runScript } from './support/commands';
import { ROOT_DIRECTORY } from './support/environment';

const PLATFORMS = ['android', 'ios', 'web'];
const DEV_SOURCE_PATTERN = /^\/?(dev|e2e|scripts|test-support)\//;
const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'plugins'];

function runExpo(args: string[], cwd: string): void {
  runCommand('npx', ['expo', ...args], { cwd, env: { EXPO_OFFLINE: '1' } });
}

function checkBundle(bundlePath: string): void {
  const sourceMap: { sources: string[] } = JSON.parse(
    readFileSync(`${bundlePath}.map`, 'utf8'),
  );
  const devSource = sourceMap.sources.find((source) =>
    DEV_SOURCE_PATTERN.test(source),
  );

  if (devSource) {
    throw new Error(`${bundlePath} contains ${devSource}`);
  }
  if (readFileSync(bundlePath, 'utf8').includes(TEST_PASSWORD)) {
    throw new Error(`${bundlePath} contains the test logins' password`);
  }
}

function checkBundles(outputDirectory: string): void {
  const flags = ['--no-bytecode', '--source-maps'];
  runExpo(
    ['export', ...flags, '--output-dir', outputDirectory],
    ROOT_DIRECTORY,
  );

  for (const platform of PLATFORMS) {
    const directory = path.join(outputDirectory, '_expo/static/js', platform);
    const bundles = readdirSync(directory).filter((name) =>
      name.endsWith('.js'),
    );

    bundles.forEach((name) => checkBundle(path.join(directory, name)));
    console.log(`${platform}: no dev code in ${bundles.length} bundle(s)`);
  }
}

function checkPrebuild(): void {
  const projectCopy = mkdtempSync(path.join(tmpdir(), 'ciranda-prebuild-'));

  try {
    for (const name of PREBUILD_INPUTS) {
      cpSync(path.join(ROOT_DIRECTORY, name), path.join(projectCopy, name), {
        recursive: true,
      });
    }
    symlinkSync(
      path.join(ROOT_DIRECTORY, 'node_modules'),
      path.join(projectCopy, 'node_modules'),
    );

    runExpo(['prebuild', '--no-install'], projectCopy);
  } finally {
    rmSync(projectCopy, { recursive: true });
  }
}

runScript(async () => {
  checkBundles(path.join(ROOT_DIRECTORY, 'dist/release-check'));
  checkPrebuild();
});
