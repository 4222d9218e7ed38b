const fs = require('node:fs/promises');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const EXCLUDE_ELEMENTS = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `    <exclude domain="${domain}" path="." />`)
  .join('\n');

const RULES_XML = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUDE_ELEMENTS}
  </cloud-backup>
  <device-transfer>
${EXCLUDE_ELEMENTS}
  </device-transfer>
</data-extraction-rules>
`;

async function writeRulesFile(config) {
  const outputDirectory = path.join(config.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  await fs.mkdir(outputDirectory, { recursive: true });
  await fs.writeFile(path.join(outputDirectory, 'data_extraction_rules.xml'), RULES_XML);
  return config;
}

function referenceRulesFile(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
  return config;
}

/** From Android 12, `allowBackup: false` alone does not stop device-to-device transfer. */
module.exports = function withDataExtractionRules(config) {
  const configWithRulesFile = withDangerousMod(config, ['android', writeRulesFile]);
  return withAndroidManifest(configWithRulesFile, referenceRulesFile);
};
