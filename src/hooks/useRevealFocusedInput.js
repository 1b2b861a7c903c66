import { useRef } from 'react';
import { Platform, TextInput } from 'react-native';
import { spacing } from '../constants';

/**
 * Returns ScrollView props that scroll to the focused input when the keyboard shrinks the
 * view. Android's ScrollView does that by itself.
 */
export const useRevealFocusedInput = () => {
  const scrollViewRef = useRef(null);
  const innerViewRef = useRef(null);
  const scrollOffsetRef = useRef(0);

  const saveScrollOffset = ({ nativeEvent }) => {
    scrollOffsetRef.current = nativeEvent.contentOffset.y;
  };

  const revealFocusedInput = ({ nativeEvent: { layout } }) => {
    const input = TextInput.State.currentlyFocusedInput();
    input?.measureLayout(innerViewRef.current, (_left, top, _width, height) => {
      const requiredOffset = top + height + spacing.xl - layout.height;
      if (requiredOffset > scrollOffsetRef.current) {
        scrollViewRef.current.scrollTo({ y: requiredOffset });
      }
    });
  };

  return Platform.OS === 'ios'
    ? {
        ref: scrollViewRef,
        innerViewRef,
        onScroll: saveScrollOffset,
        onLayout: revealFocusedInput,
      }
    : {};
};
