import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { AppState, Platform } from 'react-native';
import { getBuildNumber, getVersion } from 'react-native-device-info';
import { createId } from '../createId';
import type { AppLifecycle, Device } from '../types';
import { AndroidDatePicker } from './AndroidDatePicker';
import { createNativeConnectivity } from './createNativeConnectivity';
import { createNativeNotifications } from './createNativeNotifications';
import { IosDatePicker } from './IosDatePicker';
import { nativeCamera } from './nativeCamera';
import { nativeFiles } from './nativeFiles';
import { NativeFileViewer } from './NativeFileViewer';
import { nativeGallery } from './nativeGallery';
import { nativeLinks } from './nativeLinks';
import { nativeSharing } from './nativeSharing';
import { NativeWebPageView } from './NativeWebPageView';

/** Renaming the database would orphan every stored draft. */
const DATABASE_NAME = 'arzi';

const nativeLifecycle: AppLifecycle = {
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', state =>
      listener(state === 'active'),
    );
    return () => subscription.remove();
  },
};

/** Call once, at the top level of an entry point. */
export function createNativeDevice(): Device {
  return {
    storage: createAsyncStorage(DATABASE_NAME),
    connectivity: createNativeConnectivity(),
    files: nativeFiles,
    sharing: nativeSharing,
    camera: nativeCamera,
    gallery: nativeGallery,
    links: nativeLinks,
    notifications: createNativeNotifications(),
    lifecycle: nativeLifecycle,
    appInfo: { version: getVersion(), buildNumber: getBuildNumber() },
    createId,
    WebPageView: NativeWebPageView,
    FileViewer: NativeFileViewer,
    DatePicker: Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker,
  };
}
