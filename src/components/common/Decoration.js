import { useWindowDimensions, View } from 'react-native';

const MIN_SCALED_WINDOW_WIDTH = 240;

/** Hides an icon beside text when a large system font needs its width for whole words. */
export const Decoration = ({ children }) => {
  const { width, fontScale } = useWindowDimensions();
  return (
    width / fontScale >= MIN_SCALED_WINDOW_WIDTH && (
      <View testID="decoration">{children}</View>
    )
  );
};
