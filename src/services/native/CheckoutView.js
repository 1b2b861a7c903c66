import { ActivityIndicator, Linking, StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import { colors } from '../../constants';
import { showError } from '../../utils/messages';

// WebView drops a link outside this list unless the native project declares its scheme, so
// every link goes to handleNavigationRequest instead.
const ALL_ORIGINS = ['*'];
const WEB_URL = /^(https?|about|blob|data):/i;
const BLOCKED_URL = /^(file|content|javascript|intent):/i;
const INTENT_URL = /^intent:(.*)#Intent;(?:.*;)?scheme=([^;]+);.*$/;

/** Linking cannot open intent://pay#Intent;scheme=upi;end, so this returns upi://pay. */
const convertIntentUrl = url => url.replace(INTENT_URL, '$2:$1');

/** Returns true to load url in the WebView. A payment app's link goes to the operating system. */
const handleNavigationRequest = ({ url }) => {
  if (WEB_URL.test(url)) {
    return true;
  }
  const appUrl = convertIntentUrl(url);
  if (!BLOCKED_URL.test(appUrl)) {
    Linking.openURL(appUrl).catch(() => showError({ code: 'APP_UNAVAILABLE' }));
  }
  return false;
};

const renderLoading = () => (
  <ActivityIndicator size="large" color={colors.teal} style={styles.loading} />
);

export const CheckoutView = ({ url, onLoadError }) => {
  const handleError = () => onLoadError();

  // A 4xx page is the gateway's own explanation, such as a declined card.
  const handleHttpError = ({ nativeEvent }) => {
    if (nativeEvent.statusCode >= 500) {
      onLoadError();
    }
  };

  return (
    <WebView
      source={{ uri: url }}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={handleNavigationRequest}
      startInLoadingState
      renderLoading={renderLoading}
      onError={handleError}
      onHttpError={handleHttpError}
      onRenderProcessGone={handleError}
      onContentProcessDidTerminate={handleError}
    />
  );
};

const styles = StyleSheet.create({
  loading: { position: 'absolute', inset: 0, backgroundColor: colors.white },
});
