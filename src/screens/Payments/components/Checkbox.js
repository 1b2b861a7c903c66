import { StyleSheet } from 'react-native';
import { Icon, Touchable } from '../../../components/common';
import { spacing } from '../../../constants';

/** label is the accessibility label. children appear beside the box. */
export const Checkbox = ({ label, isChecked, onChange, children }) => (
  <Touchable
    role="checkbox"
    aria-label={label}
    aria-checked={isChecked}
    onPress={() => onChange(!isChecked)}
    style={styles.checkbox}
  >
    <Icon
      name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
      size={24}
    />
    {children}
  </Touchable>
);

const styles = StyleSheet.create({
  checkbox: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
  },
});
