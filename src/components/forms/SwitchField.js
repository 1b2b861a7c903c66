import { useController } from 'react-hook-form';
import { StyleSheet, Switch, View } from 'react-native';
import { colors } from '../../constants';
import { ListRow } from '../common';

const TRACK_COLORS = { false: colors.inputBorder, true: colors.teal };

/** The whole row is the touch target; the Switch only shows the value. */
export const SwitchField = ({ name, label, hint }) => {
  const { field } = useController({ name });
  return (
    <ListRow
      role="switch"
      aria-label={label}
      aria-checked={field.value}
      title={label}
      subtitle={hint}
      onPress={() => field.onChange(!field.value)}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={field.value}
            trackColor={TRACK_COLORS}
            thumbColor={colors.white}
          />
        </View>
      }
    />
  );
};

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
