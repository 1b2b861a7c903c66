// Phone entry point: passes the native adapters to App.
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync as keepSplashScreen } from 'expo-splash-screen';
import { App } from './App';
import { pollNotifications } from './src/features/notifications/pollNotifications';
import { createHttpClient } from './src/services/httpClient';
import { CheckoutView } from './src/services/native/CheckoutView';
import { DatePicker } from './src/services/native/DatePicker';
import { fileSharer } from './src/services/native/fileSharer';
import { fileStorage } from './src/services/native/fileStorage';
import {
  definePollingTask,
  enableForegroundNotifications,
  notificationService,
} from './src/services/native/notificationService';
import { otpListener } from './src/services/native/otpListener';
import { pdfRenderer } from './src/services/native/pdfRenderer';
import { QrScanner } from './src/services/native/QrScanner';
import { validateApiUrl } from './src/services/native/validateApiUrl';

const httpClient = createHttpClient({
  baseURL: validateApiUrl(process.env.EXPO_PUBLIC_API_URL, {
    isDevelopment: __DEV__,
  }),
});

const adapters = {
  httpClient,
  fileStorage,
  fileSharer,
  pdfRenderer,
  otpListener,
  notificationService,
  QrScanner,
  CheckoutView,
  DatePicker,
};

// RootNavigator hides it when the first screen is ready.
keepSplashScreen();
enableForegroundNotifications();
definePollingTask(() => pollNotifications({ httpClient, notificationService }));
registerRootComponent(() => <App adapters={adapters} />);
