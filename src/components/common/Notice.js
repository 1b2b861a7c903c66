import { StyleSheet } from 'react-native';
import { radii, spacing, tones } from '../../constants';
import { AppText } from './AppText';
import { Decoration } from './Decoration';
import { Icon } from './Icon';
import { Row } from './Layout';

const TONE_ICONS = {
  error: 'alert-circle-outline',
  warning: 'alert-outline',
  success: 'check-circle-outline',
};

export const Notice = ({ message, tone = 'neutral', icon, style }) => {
  const { color, backgroundColor } = tones[tone];
  return (
    <Row
      gap="sm"
      aria-live="polite"
      style={[styles.notice, { backgroundColor }, style]}
    >
      <Decoration>
        <Icon
          name={icon ?? TONE_ICONS[tone] ?? 'information-outline'}
          size={20}
          color={color}
        />
      </Decoration>
      <AppText color={color}>{message}</AppText>
    </Row>
  );
};

const styles = StyleSheet.create({
  notice: { padding: spacing.md, borderRadius: radii.control },
});
