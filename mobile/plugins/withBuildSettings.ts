import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { type ConfigPlugin, withAppBuildGradle, withDangerousMod } from 'expo/config-plugins';

const SETTINGS = ['APP_ENV', 'EXPO_PUBLIC_API_URL', 'EXPO_PUBLIC_BUGSNAG_KEY'];
const FILE = 'release.env';

// Xcode's script phases source `.xcode.env`, and Gradle bundles with the Node command that it is given.
const XCODE_LINE = `source "$PODS_ROOT/../${FILE}"`;
const GRADLE_LINE = `react.nodeExecutableAndArgs = ["node", "--env-file=" + rootProject.file("${FILE}")]`;

/** In the form that both a shell and Node read. */
function settingsText(): string {
  return SETTINGS.map((name) => {
    const value = process.env[name] ?? '';
    if (/['\n]/.test(value)) throw new Error(`${name} must hold no quote or line break.`);
    return `export ${name}='${value}'\n`;
  }).join('');
}

const withLine = (text: string, line: string): string =>
  text.includes(line) ? text : `${text}\n${line}\n`;

const withSettingsFile: ConfigPlugin<'ios' | 'android'> = (config, platform) =>
  withDangerousMod(config, [
    platform,
    async (mod) => {
      const folder = mod.modRequest.platformProjectRoot;
      await writeFile(join(folder, FILE), settingsText());
      if (platform === 'ios') {
        const path = join(folder, '.xcode.env');
        await writeFile(path, withLine(await readFile(path, 'utf8'), XCODE_LINE));
      }
      return mod;
    },
  ]);

/**
 * Writes a release's settings into the native projects. Xcode and Android Studio bundle the app
 * without the shell's environment, and it would then call localhost.
 */
export const withBuildSettings: ConfigPlugin = (config) =>
  withAppBuildGradle(withSettingsFile(withSettingsFile(config, 'ios'), 'android'), (gradle) => {
    gradle.modResults.contents = withLine(gradle.modResults.contents, GRADLE_LINE);
    return gradle;
  });
