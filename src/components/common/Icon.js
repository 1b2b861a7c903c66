import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { StyleSheet, View } from 'react-native';
import { colors, radii, tones } from '../../constants';

export const Icon = ({ name, size = 22, color = colors.teal }) => (
  <MaterialDesignIcons name={name} size={size} color={color} aria-hidden />
);

export const Chevron = () => (
  <Icon name="chevron-right" size={20} color={colors.textSecondary} />
);

export const IconCircle = ({ name, tone = 'neutral', size = 40 }) => {
  const { color, backgroundColor } = tones[tone];
  return (
    <View
      style={[styles.circle, { width: size, height: size, backgroundColor }]}
    >
      <Icon name={name} size={Math.round(size / 2)} color={color} />
    </View>
  );
};

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
