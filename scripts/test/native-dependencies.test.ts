import { expect, test } from 'vitest';
import { readAndroidModuleFiles, runAutolinking } from './autolinked-modules.ts';

// Android Jetpack, the Android Gradle plugin, Kotlin, React Native and Expo.
const PLATFORM_GROUP_PATTERN =
  /^(androidx|com\.android\.tools|org\.jetbrains|com\.facebook\.(react|fresco|fbjni|soloader|yoga)|io\.github\.expo)[.:]/;

// Before adding an artifact, read its licence and its AndroidManifest.xml. See docs/phone-builds.md.
const ALLOWED_ARTIFACTS = [
  'com.android.installreferrer:installreferrer',
  'com.caverock:androidsvg-aar',
  'com.composables:core',
  'com.diffplug.spotless:spotless-plugin-gradle',
  'com.github.bumptech.glide:avif-integration',
  'com.github.bumptech.glide:glide',
  'com.github.bumptech.glide:ksp',
  'com.github.bumptech.glide:okhttp3-integration',
  'com.github.penfeizhou.android.animation:glide-plugin',
  'com.google.android.gms:play-services-code-scanner',
  'com.google.android.gms:play-services-location',
  'com.google.android.gms:play-services-mlkit-document-scanner',
  'com.google.android.material:material',
  'com.google.code.gson:gson',
  'com.google.devtools.ksp:symbol-processing-gradle-plugin',
  'com.google.firebase:firebase-messaging',
  'com.google.guava:guava',
  'com.google.guava:listenablefuture',
  'com.google.mlkit:barcode-scanning',
  'com.squareup.okhttp3:okhttp',
  'com.squareup.okhttp3:okhttp-urlconnection',
  'com.squareup.okio:okio',
  'com.squareup.zstd:zstd-kmp-okio',
  'com.vanniktech:android-image-cropper',
  'commons-codec:commons-codec',
  'commons-io:commons-io',
  'io.github.lukmccall:radix-ui-colors',
  'jp.wasabeef:glide-transformations',
  'me.leolin:ShortcutBadger',
  'org.apache.commons:commons-compress',
  'org.brotli:dec',
  'org.checkerframework:checker-qual',
  'org.greenrobot:eventbus',
  'org.jitsi:webrtc',
  'org.maplibre.gl:android-plugin-annotation-v9',
  'org.maplibre.gl:android-plugin-scalebar-v9',
  'org.maplibre.gl:android-sdk',
  'org.maplibre.gl:android-sdk-turf',
  'org.tukaani:xz',
  'org.webkit:android-jsc',
];

const ALLOWED_REPOSITORIES = ['google()', 'mavenCentral()', 'mavenLocal()'];

const IGNORED_LINE_PATTERN = /^\s*(\/\/|test[A-Z]|androidTest[A-Z]).*$/gm;
const ARTIFACT_PATTERN = /["']([a-z][\w.-]+:[a-z][\w.-]*\w)/gi;
const NAMED_REPOSITORY_PATTERN =
  /\b((?:google|maven[A-Z]\w+|jcenter|gradlePluginPortal)\(\)|flatDir)/g;
const REPOSITORY_URL_PATTERN = /\bmaven\s*[({][^}]*?["'](https?:[^"']+)/g;

const gradleFiles = await readAndroidModuleFiles('**/*.gradle{,.kts}');
const gradleSource = gradleFiles.join('\n').replace(IGNORED_LINE_PATTERN, '');

function listDistinctMatches(pattern: RegExp) {
  return [...new Set(gradleSource.matchAll(pattern).map((match) => match[1]))].toSorted();
}

test('the Android modules declare exactly the allowed Gradle dependencies', () => {
  const artifacts = listDistinctMatches(ARTIFACT_PATTERN).filter(
    (artifact) => !PLATFORM_GROUP_PATTERN.test(artifact),
  );

  expect(artifacts).toEqual(ALLOWED_ARTIFACTS);
});

test('the Android modules declare exactly the allowed Gradle repositories', () => {
  const repositories = [
    ...listDistinctMatches(NAMED_REPOSITORY_PATTERN),
    ...listDistinctMatches(REPOSITORY_URL_PATTERN),
  ];

  expect(repositories).toEqual(ALLOWED_REPOSITORIES);
});

// On iOS it would replace the notification delegate of expo-notifications.
test.each([
  ['android', true],
  ['ios', false],
])('on %s, autolinking of react-native-notify-kit is %s', async (platform, isLinked) => {
  const { dependencies } = await runAutolinking('react-native-config', platform);

  expect('react-native-notify-kit' in dependencies).toBe(isLinked);
});
