// Browser entry point: passes browser versions of the native adapters to App.
import { registerRootComponent } from 'expo';
import { loadAsync as loadFonts } from 'expo-font';
import { App } from '../../App';
import { navigationRef } from '../../src/navigation/navigationRef';
import { createHttpClient } from '../../src/services/httpClient';
import * as browserComponents from './browserComponents';
import * as browserServices from './browserServices';
import { readPickedFile } from './readPickedFile';

// The native projects bundle the same files.
const FONTS = {
  MaterialDesignIcons: require('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf'),
  'Montserrat-Medium': require('../../src/assets/fonts/Montserrat-Medium.ttf'),
  'Montserrat-SemiBold': require('../../src/assets/fonts/Montserrat-SemiBold.ttf'),
  'Montserrat-Bold': require('../../src/assets/fonts/Montserrat-Bold.ttf'),
  'NotoSansTamil-Medium': require('../../src/assets/fonts/NotoSansTamil-Medium.ttf'),
  'NotoSansTamil-SemiBold': require('../../src/assets/fonts/NotoSansTamil-SemiBold.ttf'),
  'NotoSansTamil-Bold': require('../../src/assets/fonts/NotoSansTamil-Bold.ttf'),
};

// e2e/ sets previewApiUrl to its own server, and opens screens through navigationRef.
const baseURL = window.previewApiUrl ?? process.env.EXPO_PUBLIC_API_URL;
window.navigationRef = navigationRef;

const httpClient = createHttpClient({ baseURL });
httpClient.interceptors.request.use(readPickedFile);

const adapters = { httpClient, ...browserServices, ...browserComponents };

loadFonts(FONTS).then(() =>
  registerRootComponent(() => <App adapters={adapters} />),
);
