import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import { Dropdown } from 'react-native-element-dropdown';
import {
  colors,
  getFontStyle,
  radii,
  spacing,
  TOUCH_TARGET_SIZE,
} from '../../constants';
import { AppText, Icon, Row } from '../common';
import { getInputFrameStyle } from '../common/Input';
import { Field } from './Field';

const renderOption = ({ icon, label }) => (
  <Row style={styles.option}>
    {icon && <Icon name={icon} />}
    <AppText variant="input">{label}</AppText>
  </Row>
);

const renderChevron = () => <Icon name="chevron-down" color={colors.text} />;

/** options is a list of { value, label, icon? }. */
export const SelectField = ({ name, label, hint, options, onChange }) => {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ name });
  const selectedOption = options.find(option => option.value === field.value);

  const selectOption = ({ value }) => {
    field.onChange(value);
    onChange?.(value);
  };

  const renderSelectedIcon = () =>
    selectedOption?.icon ? (
      <View style={styles.selectedIcon}>
        <Icon name={selectedOption.icon} />
      </View>
    ) : null;

  return (
    <Field label={label} hint={hint} error={fieldState.error}>
      <Dropdown
        accessibilityLabel={label}
        itemAccessibilityLabelField="label"
        data={options}
        labelField="label"
        valueField="value"
        value={field.value}
        onChange={selectOption}
        autoScroll={false}
        placeholder={t('common.choose')}
        renderItem={renderOption}
        renderLeftIcon={renderSelectedIcon}
        renderRightIcon={renderChevron}
        activeColor={colors.tealTint}
        style={[
          getInputFrameStyle({ isInvalid: fieldState.invalid }),
          styles.dropdown,
        ]}
        containerStyle={styles.menu}
        placeholderStyle={[
          getFontStyle(t('common.choose'), 'input'),
          styles.placeholder,
        ]}
        selectedTextStyle={[
          getFontStyle(selectedOption?.label, 'input'),
          styles.selectedText,
        ]}
      />
    </Field>
  );
};

const styles = StyleSheet.create({
  dropdown: {
    flexDirection: 'column',
    alignItems: 'stretch',
    justifyContent: 'center',
    gap: 0,
  },
  menu: {
    // The library adds Android's status bar to an edge-to-edge position that includes it.
    top: -(StatusBar.currentHeight ?? 0),
    borderRadius: radii.control,
    overflow: 'hidden',
  },
  option: {
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  selectedIcon: { marginRight: spacing.sm },
  placeholder: { color: colors.textSecondary, paddingVertical: spacing.md + 1 },
  selectedText: { color: colors.text, paddingVertical: spacing.md + 1 },
});
