import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

export const APP_DIRECTORY = path.resolve(__dirname, '..');

const EXPO_CLI = require.resolve('expo/bin/cli');
const AUTOLINKING_CLI = require.resolve('expo/bin/autolinking');

/** No network access, no prompts, and no settings from a developer's .env file. */
const BASE_ENVIRONMENT = {
  ...process.env,
  CI: '1',
  EXPO_NO_DOTENV: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
};

export async function runExpo(
  args: string[],
  projectDirectory: string,
  environment: Record<string, string> = {},
): Promise<void> {
  await promisify(execFile)(process.execPath, [EXPO_CLI, ...args], {
    cwd: projectDirectory,
    env: { ...BASE_ENVIRONMENT, ...environment },
  });
}

async function runAutolinking<Result>(command: string, platform: string): Promise<Result> {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [AUTOLINKING_CLI, command, '--platform', platform, '--json'],
    { cwd: APP_DIRECTORY, env: BASE_ENVIRONMENT },
  );
  return JSON.parse(stdout);
}

interface ExpoModules {
  modules: { packageName: string; projects?: { sourceDir: string }[] }[];
}

interface ReactNativeConfig {
  dependencies: Record<string, { platforms: { android?: { sourceDir: string } } }>;
}

export interface LinkedLibraries {
  packageNames: string[];
  gradleProjectDirectories: string[];
}

/** The Expo modules and React Native libraries that a native build for `platform` links. */
export async function resolveLinkedLibraries(
  platform: 'ios' | 'android',
): Promise<LinkedLibraries> {
  const [{ modules }, { dependencies }] = await Promise.all([
    runAutolinking<ExpoModules>('resolve', platform === 'ios' ? 'apple' : platform),
    runAutolinking<ReactNativeConfig>('react-native-config', platform),
  ]);
  const gradleProjects = [
    ...modules.flatMap(({ projects }) => projects ?? []),
    ...Object.values(dependencies).flatMap(({ platforms }) => platforms.android ?? []),
  ];
  return {
    packageNames: [...modules.map(({ packageName }) => packageName), ...Object.keys(dependencies)],
    gradleProjectDirectories: gradleProjects.map(({ sourceDir }) => sourceDir),
  };
}
