import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
  withInfoPlist,
} from 'expo/config-plugins';

// Android takes all that a rule does not exclude: the rows' database, the takes and the timelines.
const TOKEN = '<exclude domain="sharedpref" path="SecureStore.xml"/>';
// Past 25 MB, Android's cloud keeps nothing at all. The user has these files elsewhere.
const COPIES_OF_CHOSEN_FILES = '<exclude domain="file" path="audio"/>';

const ANDROID_RULES = {
  // Android 11 and older have one set of rules for the cloud and for a transfer.
  fullBackupContent: `<full-backup-content>${TOKEN}${COPIES_OF_CHOSEN_FILES}</full-backup-content>`,
  dataExtractionRules: `<data-extraction-rules>
  <cloud-backup>${TOKEN}${COPIES_OF_CHOSEN_FILES}</cloud-backup>
  <device-transfer>${TOKEN}</device-transfer>
</data-extraction-rules>`,
};

const resourceName = (attribute: string): string => attribute.toLowerCase();

const withIosBackup: ConfigPlugin = (config) =>
  withInfoPlist(config, (plist) => {
    // The document folder is backed up, and by default the rows that name its files are not.
    plist.modResults.RCTAsyncStorageExcludeFromBackup = false;
    return plist;
  });

const withAndroidRuleNames: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifest) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults);
    for (const attribute of Object.keys(ANDROID_RULES)) {
      application.$[`android:${attribute}`] = `@xml/${resourceName(attribute)}`;
    }
    return manifest;
  });

const withAndroidRuleFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const folder = join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await mkdir(folder, { recursive: true });
      for (const [attribute, rules] of Object.entries(ANDROID_RULES)) {
        const xml = `<?xml version="1.0" encoding="utf-8"?>\n${rules}\n`;
        await writeFile(join(folder, `${resourceName(attribute)}.xml`), xml);
      }
      return mod;
    },
  ]);

/** Makes rows and takes move to a new phone together, and leaves the token behind. */
export const withBackups: ConfigPlugin = (config) =>
  withIosBackup(withAndroidRuleNames(withAndroidRuleFiles(config)));
