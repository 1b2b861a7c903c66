import FlashMessage from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const MESSAGE_DURATION_MS = 3500;

export const FlashMessageHost = () => {
  const insets = useSafeAreaInsets();
  return (
    <FlashMessage
      position="top"
      floating
      duration={MESSAGE_DURATION_MS}
      statusBarHeight={insets.top}
    />
  );
};
