const { colors, gradients } = require("@payana/common/palette.js");

const permissionTexts = {
  en: require("@payana/common/text/en/permissions.json"),
  hi: require("@payana/common/text/hi/permissions.json")
};

const IDENTIFIER = "com.payana.rider";

// Expo's template and libraries ask for these by default.
const unusedPermissions = [
  "ACCESS_BACKGROUND_LOCATION",
  "READ_EXTERNAL_STORAGE",
  "SYSTEM_ALERT_WINDOW",
  "VIBRATE",
  "WRITE_CONTACTS",
  "WRITE_EXTERNAL_STORAGE"
];

/** The Expo config. `assets` is the way to mobile/assets from the project that uses it. */
exports.describeApp = (settings, assets = "./assets") => ({
  name: "Payana",
  slug: "payana",
  version: "1.0.0",
  scheme: "payana",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "dark",
  backgroundColor: colors.page,
  icon: `${assets}/icon.png`,
  locales: Object.fromEntries(
    Object.entries(permissionTexts).map(([language, { location, contacts }]) => [
      language,
      { ios: { NSLocationWhenInUseUsageDescription: location, NSContactsUsageDescription: contacts } }
    ])
  ),
  ios: {
    bundleIdentifier: IDENTIFIER,
    supportsTablet: false,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true }
  },
  android: {
    package: IDENTIFIER,
    // The session token must not travel in a device backup.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: `${assets}/adaptive-icon.png`,
      monochromeImage: `${assets}/adaptive-icon.png`,
      backgroundImage: `${assets}/adaptive-background.png`,
      backgroundColor: gradients.action[1]
    },
    blockedPermissions: unusedPermissions.map((name) => `android.permission.${name}`)
  },
  plugins: [
    ["expo-router", { sitemap: false }],
    ["expo-splash-screen", { image: `${assets}/splash.png`, imageWidth: 112, backgroundColor: colors.page }],
    ["expo-localization", { supportedLocales: Object.keys(permissionTexts) }],
    ["expo-contacts", { contactsPermission: permissionTexts.en.contacts }],
    [
      "expo-location",
      {
        locationWhenInUsePermission: permissionTexts.en.location,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false
      }
    ],
    [
      "react-native-maps",
      { androidGoogleMapsApiKey: settings.MAPS_KEY_ANDROID, iosGoogleMapsApiKey: settings.MAPS_KEY_IOS }
    ]
  ],
  extra: { apiUrl: settings.API_URL?.trim().replace(/\/+$/, "") }
});
