const { version } = require('./package.json');

const DEFAULT_APP_ID = 'org.cabletow.app';
const DEVELOPMENT_LOOKUP_URL = 'http://127.0.0.1:8357';
const NAVY = '#1C467C';
const DEEP_NAVY = '#152F5C';
const FACE_ID_REASON = 'Cabletow uses Face ID to unlock your lodges without your password.';
const CALENDAR_REASON = 'Cabletow adds the lodge events that you choose to your calendar.';

// The template and libraries ask for these, for features that the app does not use.
const UNUSED_PERMISSIONS = [
  'DOWNLOAD_WITHOUT_NOTIFICATION',
  'READ_EXTERNAL_STORAGE',
  'READ_MEDIA_IMAGES',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_EXTERNAL_STORAGE',
];

const asset = (name) => `./Src/Assets/${name}.png`;

function readLookupUrl({ CABLETOW_LOOKUP_URL: given, NODE_ENV }) {
  const isRelease = NODE_ENV === 'production';
  if (!given && !isRelease) return DEVELOPMENT_LOOKUP_URL;

  const url = URL.parse(given);
  const protocols = isRelease ? ['https:'] : ['https:', 'http:'];
  if (protocols.includes(url?.protocol) && url.href === `${url.origin}/`) return url.origin;
  throw new Error(
    'Set CABLETOW_LOOKUP_URL to the HTTPS address, with no path, of the server that looks up ' +
      `lodge numbers, such as https://lodges.example.org. It is ${given ? `"${given}"` : 'not set'}.`,
  );
}

module.exports = () => {
  const appId = process.env.CABLETOW_APP_ID || DEFAULT_APP_ID;
  const buildNumber = process.env.CABLETOW_BUILD_NUMBER || '1';
  return {
    name: 'Cabletow',
    slug: 'cabletow',
    scheme: 'cabletow',
    version,
    icon: asset('icon'),
    primaryColor: NAVY,
    userInterfaceStyle: 'automatic',
    orientation: 'portrait',
    ios: { bundleIdentifier: appId, buildNumber, supportsTablet: true },
    android: {
      package: appId,
      versionCode: Number(buildNumber),
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: asset('adaptive-icon'),
        monochromeImage: asset('monochrome-icon'),
        backgroundColor: DEEP_NAVY,
      },
      blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
    },
    plugins: [
      'expo-background-task',
      [
        'expo-build-properties',
        {
          android: {
            // Before Android 8, expo-file-system moves a file by copying it, which is not atomic.
            minSdkVersion: 26,
            // react-native-pdf's renderer and React Native each bring a copy of the C++ runtime.
            packagingOptions: { pickFirst: ['**/libc++_shared.so'] },
          },
        },
      ],
      ['expo-calendar', { calendarPermission: CALENDAR_REASON, remindersPermission: false }],
      ['expo-dev-client', { addGeneratedScheme: false }],
      ['expo-local-authentication', { faceIDPermission: FACE_ID_REASON }],
      // The words are English, so a phone set to Hebrew or Arabic must not mirror the code boxes.
      ['expo-localization', { supportsRTL: false }],
      ['expo-notifications', { icon: asset('notification-icon'), color: NAVY }],
      ['expo-secure-store', { faceIDPermission: FACE_ID_REASON }],
      [
        'expo-splash-screen',
        { image: asset('splash'), imageWidth: 200, backgroundColor: DEEP_NAVY },
      ],
      'react-native-quick-crypto',
    ],
    extra: { lookupUrl: readLookupUrl(process.env) },
  };
};
