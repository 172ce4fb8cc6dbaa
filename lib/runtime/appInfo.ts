import { nativeBuildVersion } from 'expo-application';
import Constants from 'expo-constants';

export const APP_VERSION = Constants.expoConfig?.version ?? 'unknown';
export const APP_BUILD = nativeBuildVersion
  ? `${APP_VERSION} (${nativeBuildVersion})`
  : APP_VERSION;
