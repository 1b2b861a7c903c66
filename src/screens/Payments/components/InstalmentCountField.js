import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, IconButton, Row } from '../../../components/common';
import { getInputFrameStyle } from '../../../components/common/Input';
import { Field } from '../../../components/forms';

export const InstalmentCountField = ({ maxCount }) => {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ name: 'instalmentCount' });

  return (
    <Field label={t('payments.record.instalments')} error={fieldState.error}>
      <Row>
        <IconButton
          icon="minus"
          variant="outline"
          label={t('payments.record.fewerInstalments')}
          disabled={field.value <= 1}
          onPress={() => field.onChange(field.value - 1)}
        />
        <View
          style={[
            getInputFrameStyle({ isInvalid: fieldState.invalid }),
            styles.count,
          ]}
        >
          <AppText variant="heading" aria-live="polite">
            {field.value}
          </AppText>
        </View>
        <IconButton
          icon="plus"
          variant="outline"
          label={t('payments.record.moreInstalments')}
          disabled={field.value >= maxCount}
          onPress={() => field.onChange(field.value + 1)}
        />
      </Row>
    </Field>
  );
};

const styles = StyleSheet.create({
  count: { flex: 1, justifyContent: 'center' },
});
