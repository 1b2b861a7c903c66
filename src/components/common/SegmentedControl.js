import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../constants';
import { AppText } from './AppText';
import { Row } from './Layout';
import { Touchable } from './Touchable';

/** options is a list of { value, label }. Segments wrap when their labels do not fit. */
export const SegmentedControl = ({ options, value, onChange }) => (
  <Row role="radiogroup" gap="sm" wrap>
    {options.map(option => {
      const isSelected = option.value === value;
      return (
        <Touchable
          key={option.value}
          role="radio"
          aria-checked={isSelected}
          onPress={() => onChange(option.value)}
          style={[styles.segment, isSelected && styles.selectedSegment]}
        >
          <AppText
            variant="label"
            align="center"
            color={isSelected ? colors.white : colors.teal}
          >
            {option.label}
          </AppText>
        </Touchable>
      );
    })}
  </Row>
);

const styles = StyleSheet.create({
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.tealTint,
  },
  selectedSegment: { backgroundColor: colors.teal },
});
