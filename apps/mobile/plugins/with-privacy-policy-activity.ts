import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import {
  AndroidConfig,
  withAndroidManifest,
  withMainActivity,
  type ConfigPlugin,
} from 'expo/config-plugins';

const CLASS_NAME = 'PrivacyPolicyActivity';

// Health Connect starts this activity on Android 13 and earlier.
const ACTIVITY: AndroidConfig.Manifest.ManifestActivity = {
  $: {
    'android:name': `.${CLASS_NAME}`,
    'android:exported': 'true',
    'android:theme': '@android:style/Theme.NoDisplay',
  },
  'intent-filter': [
    { action: [{ $: { 'android:name': 'androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE' } }] },
  ],
};

// Android 14 and later start this alias.
const ACTIVITY_ALIAS: AndroidConfig.Manifest.ManifestActivityAlias = {
  $: {
    'android:name': 'ViewPermissionUsageActivity',
    'android:exported': 'true',
    'android:targetActivity': `.${CLASS_NAME}`,
    'android:permission': 'android.permission.START_VIEW_PERMISSION_USAGE',
  },
  'intent-filter': [
    {
      action: [{ $: { 'android:name': 'android.intent.action.VIEW_PERMISSION_USAGE' } }],
      category: [{ $: { 'android:name': 'android.intent.category.HEALTH_PERMISSIONS' } }],
    },
  ],
};

function buildActivitySource(packageName: string, url: string): string {
  const urlLiteral = JSON.stringify(url).replaceAll('$', '\\$');

  return `package ${packageName}

import android.app.Activity
import android.content.ActivityNotFoundException
import android.content.Intent
import android.net.Uri
import android.os.Bundle
import android.widget.Toast

private const val PRIVACY_POLICY_URL = ${urlLiteral}

class ${CLASS_NAME} : Activity() {
  override fun onCreate(savedInstanceState: Bundle?) {
    super.onCreate(savedInstanceState)

    try {
      startActivity(Intent(Intent.ACTION_VIEW, Uri.parse(PRIVACY_POLICY_URL)))
    } catch (exception: ActivityNotFoundException) {
      Toast.makeText(applicationContext, PRIVACY_POLICY_URL, Toast.LENGTH_LONG).show()
    }
    finish()
  }
}
`;
}

const withActivitySource: ConfigPlugin<string> = (config, url) =>
  withMainActivity(config, async (modConfig) => {
    const packageName = AndroidConfig.Package.getPackage(modConfig);
    if (!packageName) throw new Error('android.package is not set');

    const sourceDirectory = path.dirname(modConfig.modResults.path);
    await writeFile(
      path.join(sourceDirectory, `${CLASS_NAME}.kt`),
      buildActivitySource(packageName, url),
    );
    return modConfig;
  });

const withActivityDeclaration: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    const { activity: activities = [], 'activity-alias': aliases = [] } = application;

    // `prebuild --no-clean` runs on its own output.
    if (activities.some(({ $ }) => $['android:name'] === `.${CLASS_NAME}`)) return modConfig;

    application.activity = [...activities, ACTIVITY];
    application['activity-alias'] = [...aliases, ACTIVITY_ALIAS];
    return modConfig;
  });

/**
 * Makes the privacy link on Health Connect's permission screen open `url`. It replaces the plugin
 * of react-native-health-connect, which only routes that link to `MainActivity`.
 */
const withPrivacyPolicyActivity: ConfigPlugin<{ url: string }> = (config, { url }) =>
  withActivityDeclaration(withActivitySource(config, url));

export default withPrivacyPolicyActivity;
