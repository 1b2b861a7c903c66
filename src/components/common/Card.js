import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows, spacing } from '../../constants';
import { Touchable } from './Touchable';

export const Card = ({ style, ...props }) => {
  const Container = props.onPress ? Touchable : View;
  return <Container style={[styles.card, style]} {...props} />;
};

export const HeroCard = ({ style, ...props }) => (
  <Card style={[styles.hero, style]} {...props} />
);

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.white,
    boxShadow: shadows.card,
  },
  hero: {
    gap: spacing.xs,
    borderRadius: radii.hero,
    backgroundColor: colors.teal,
    boxShadow: shadows.raised,
  },
});
