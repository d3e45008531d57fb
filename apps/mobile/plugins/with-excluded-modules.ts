import { withPodfile, withSettingsGradle, type ConfigPlugin } from 'expo/config-plugins';

// Each pattern also matches its replacement, because `prebuild --no-clean` runs on its own output.
const GRADLE_PATTERN = /(expoAutolinking\.exclude = .*\n)?expoAutolinking\.useExpoModules\(\)/;
const PODFILE_PATTERN = /use_expo_modules!.*/;

/** Excludes Expo modules from autolinking. The option in package.json would apply to every variant. */
const withExcludedModules: ConfigPlugin<{ packageNames: string[] }> = (
  config,
  { packageNames },
) => {
  const listLiteral = JSON.stringify(packageNames);

  const androidConfig = withSettingsGradle(config, (modConfig) => {
    modConfig.modResults.contents = modConfig.modResults.contents.replace(
      GRADLE_PATTERN,
      `expoAutolinking.exclude = ${listLiteral}\nexpoAutolinking.useExpoModules()`,
    );
    return modConfig;
  });

  return withPodfile(androidConfig, (modConfig) => {
    modConfig.modResults.contents = modConfig.modResults.contents.replace(
      PODFILE_PATTERN,
      `use_expo_modules!(exclude: ${listLiteral})`,
    );
    return modConfig;
  });
};

export default withExcludedModules;
