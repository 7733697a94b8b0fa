const locationReason =
  'Finds stops near you and, while you drive a trip, shows riders where the bus is.';

/** The icons are renders of admin/public/icon.svg, whose ground this is. */
const iconColor = '#2563EB';

module.exports = {
  expo: {
    name: 'Ride Sharing Fleet',
    slug: 'ride-sharing-fleet',
    version: require('./package.json').version,
    orientation: 'portrait',
    icon: './assets/icon.png',
    userInterfaceStyle: 'dark',
    backgroundColor: '#09090B',
    experiments: { baseUrl: '/app' },
    extra: { pushProjectId: process.env.EXPO_PUSH_PROJECT_ID },
    locales: { ar: './locales/ar.json' },
    web: { output: 'single' },
    ios: { bundleIdentifier: process.env.FLEET_APP_ID ?? 'app.ridesharingfleet' },
    android: {
      package: process.env.FLEET_APP_ID ?? 'app.ridesharingfleet',
      adaptiveIcon: { foregroundImage: './assets/icon-foreground.png', backgroundColor: iconColor },
      googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
      // A backup would copy one phone's unsent marks and cached trips to another.
      allowBackup: false,
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
      ],
    },
    plugins: [
      [
        'expo-location',
        {
          locationWhenInUsePermission: locationReason,
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          motionUsagePermission: false,
          // Both keep a trip that was started in the app sharing, under a visible notice.
          isIosBackgroundLocationEnabled: true,
          isAndroidForegroundServiceEnabled: true,
        },
      ],
      [
        'expo-camera',
        {
          cameraPermission: "Scans riders' boarding passes.",
          microphonePermission: false,
          recordAudioAndroid: false,
        },
      ],
      ['expo-secure-store', { faceIDPermission: false }],
      // The app sets its own direction from the chosen language, with no restart.
      ['expo-localization', { supportsRTL: false, supportedLocales: ['ar', 'en'] }],
      // With a wrong key the map is blank. With none at all, it crashes the app.
      ['react-native-maps', { androidGoogleMapsApiKey: process.env.ANDROID_MAPS_KEY || 'unset' }],
      ['expo-notifications', { icon: './assets/icon-notification.png', color: iconColor }],
      'expo-sqlite',
      'expo-font',
    ],
  },
};
