import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { AndroidConfig, withAndroidManifest, withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';

const DEVELOPMENT_BUILDS = ['debug', 'debugOptimized'];
const STORAGE_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

/** From Android 12 these decide what leaves the phone. With no section for it, transfer to a new phone takes everything. */
const EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${STORAGE_DOMAINS.map((domain) => `    <exclude domain="${domain}" path="." />`).join('\n')}
  </cloud-backup>
</data-extraction-rules>
`;

/** The main manifest removes INTERNET. A build type's own manifest outranks it. */
async function letReachMetro(manifestPath: string) {
  const root = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  const internet = { $: { 'android:name': 'android.permission.INTERNET', 'tools:node': 'replace' } };
  const others = root.manifest['uses-permission']?.filter(({ $ }) => $['android:name'] !== internet.$['android:name']);
  root.manifest['uses-permission'] = [...(others ?? []), internet as AndroidConfig.Manifest.ManifestUsesPermission];
  await AndroidConfig.Manifest.writeAndroidManifestAsync(manifestPath, root);
}

/** Keeps the library out of cloud backups, and gives the network back to development builds only. */
const withPrivateAndroid: ConfigPlugin = (config) => {
  const withRules = withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return mod;
  });
  return withDangerousMod(withRules, [
    'android',
    async (mod) => {
      const sources = join(mod.modRequest.platformProjectRoot, 'app/src');
      const rules = join(sources, 'main/res/xml/data_extraction_rules.xml');
      await mkdir(dirname(rules), { recursive: true });
      await writeFile(rules, EXTRACTION_RULES);
      for (const build of DEVELOPMENT_BUILDS) await letReachMetro(join(sources, build, 'AndroidManifest.xml'));
      return mod;
    },
  ]);
};

export default withPrivateAndroid;
