import type { ExpoConfig } from 'expo/config';

const BRAND_BACKGROUND = '#111111';

/** The iOS permission prompts. Android writes its own. */
const PERMISSION_TEXTS = {
  es: {
    NSCameraUsageDescription:
      'Lindero usa la cámara para fotografiar el inmueble y sus documentos.',
    NSPhotoLibraryUsageDescription: 'Lindero agrega al expediente las fotos que elijas.',
    NSLocationWhenInUseUsageDescription:
      'Lindero registra la ubicación del inmueble y de sus fotos.',
  },
  pt: {
    NSCameraUsageDescription: 'O Lindero usa a câmera para fotografar o imóvel e seus documentos.',
    NSPhotoLibraryUsageDescription: 'O Lindero adiciona à avaliação as fotos que você escolher.',
    NSLocationWhenInUseUsageDescription: 'O Lindero registra a localização do imóvel e das fotos.',
  },
  en: {
    NSCameraUsageDescription:
      'Lindero uses the camera to photograph the property and its documents.',
    NSPhotoLibraryUsageDescription: 'Lindero adds the photos you choose to the appraisal.',
    NSLocationWhenInUseUsageDescription: 'Lindero records where the property and its photos are.',
  },
};

function readApiUrl(): string | undefined {
  const { API_URL, BUILD_TYPE, NODE_ENV } = process.env;
  // eas.json sets BUILD_TYPE; `expo export` and `expo run` in release mode set NODE_ENV.
  const isRelease = BUILD_TYPE === 'release' || NODE_ENV === 'production';
  const isHttps =
    API_URL !== undefined && URL.canParse(API_URL) && new URL(API_URL).protocol === 'https:';
  if (isRelease && !isHttps) {
    throw new Error(
      `A release build needs an https:// URL in API_URL, which is "${API_URL ?? ''}".`,
    );
  }
  return API_URL;
}

export default function createConfig(): ExpoConfig {
  const {
    APPLICATION_ID = 'com.lindero.app',
    GOOGLE_MAPS_ANDROID_KEY,
    GOOGLE_MAPS_IOS_KEY,
  } = process.env;
  return {
    name: 'Lindero',
    slug: 'lindero',
    scheme: 'lindero',
    version: '1.0.0',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    locales: {
      es: { ios: PERMISSION_TEXTS.es },
      pt: { ios: PERMISSION_TEXTS.pt },
      en: { ios: PERMISSION_TEXTS.en },
    },
    ios: {
      bundleIdentifier: APPLICATION_ID,
      config: { usesNonExemptEncryption: false },
      infoPlist: { CFBundleAllowMixedLocalizations: true },
    },
    android: {
      package: APPLICATION_ID,
      // Deeds and identity documents must stay out of cloud backups.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/adaptive-icon.png',
        backgroundColor: BRAND_BACKGROUND,
      },
    },
    plugins: [
      'expo-router',
      '@react-native-community/datetimepicker',
      ['expo-localization', { supportedLocales: Object.keys(PERMISSION_TEXTS) }],
      ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
      [
        'expo-splash-screen',
        { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: BRAND_BACKGROUND },
      ],
      [
        'expo-image-picker',
        {
          cameraPermission: PERMISSION_TEXTS.es.NSCameraUsageDescription,
          photosPermission: PERMISSION_TEXTS.es.NSPhotoLibraryUsageDescription,
          microphonePermission: false,
        },
      ],
      [
        'expo-location',
        {
          locationWhenInUsePermission: PERMISSION_TEXTS.es.NSLocationWhenInUseUsageDescription,
          motionUsagePermission: false,
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
        },
      ],
      [
        'react-native-maps',
        {
          androidGoogleMapsApiKey: GOOGLE_MAPS_ANDROID_KEY,
          iosGoogleMapsApiKey: GOOGLE_MAPS_IOS_KEY,
        },
      ],
    ],
    extra: {
      apiUrl: readApiUrl(),
      hasMapsKey: { android: Boolean(GOOGLE_MAPS_ANDROID_KEY), ios: Boolean(GOOGLE_MAPS_IOS_KEY) },
    },
  };
}
