const { require: requireTypeScript } = require('tsx/cjs/api');

const { version } = require('./package.json');

const { lightColors } = requireTypeScript('./src/common/theme/tokens.ts', __filename);

const appId = process.env.UPFRONT_APP_ID ?? 'app.upfront.mobile';
const buildNumber = process.env.UPFRONT_BUILD_NUMBER ?? '1';

module.exports = {
  name: 'Upfront',
  slug: 'upfront',
  scheme: 'upfront',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  extra: { apiUrl: process.env.UPFRONT_API_URL },
  ios: {
    bundleIdentifier: appId,
    buildNumber,
    appleTeamId: process.env.UPFRONT_APPLE_TEAM_ID,
    // The first version in which a usage threshold can exclude earlier usage.
    deploymentTarget: '17.4',
    config: { usesNonExemptEncryption: false },
    entitlements: {
      'com.apple.developer.family-controls': true,
      'com.apple.security.application-groups': [`group.${appId}`],
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyAccessedAPITypes: [
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategorySystemBootTime',
          NSPrivacyAccessedAPITypeReasons: ['35F9.1'],
        },
      ],
    },
  },
  android: {
    package: appId,
    versionCode: Number(buildNumber),
    adaptiveIcon: {
      backgroundImage: './assets/adaptive-background.png',
      foregroundImage: './assets/adaptive-foreground.png',
      monochromeImage: './assets/adaptive-monochrome.png',
    },
    // Libraries declare these for features that the app does not use.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  plugins: [
    // Mods run in reverse order, so this one has to precede expo-notifications.
    './modules/blocker/withoutPushEntitlement',
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: lightColors.brandFill },
    ],
    ['expo-build-properties', { android: { minSdkVersion: 29 } }],
    ['expo-localization', { supportedLocales: ['en', 'es'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        backgroundColor: lightColors.navy,
        ios: { image: './assets/splash-ios.png', imageWidth: 260 },
        android: { image: './assets/splash-android.png', imageWidth: 192 },
      },
    ],
    '@bacons/apple-targets',
  ],
};
