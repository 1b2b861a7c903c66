import { registerRootComponent } from 'expo';
import { App } from './App';
import { createHttpClient } from './src/services/httpClient';

const adapters = {
  httpClient: createHttpClient({ baseURL: process.env.EXPO_PUBLIC_API_URL }),
};

registerRootComponent(() => <App adapters={adapters} />);
