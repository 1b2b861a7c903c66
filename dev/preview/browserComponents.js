import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Input } from '../../src/components/common/Input';
import { Dialog } from '../../src/components/modals/Dialog';
import { colors, spacing } from '../../src/constants';

const FRAME_STYLE = { flex: 1, border: 0 };
const DATE_INPUT_STYLE = { padding: spacing.md, fontSize: 18 };

export const CheckoutView = ({ url }) => (
  <iframe title="Checkout" src={url} style={FRAME_STYLE} />
);

export const QrScanner = ({ onScan, style }) => {
  const [text, setText] = useState('');
  return (
    <View style={[styles.scanner, style]}>
      <Input
        aria-label="QR text"
        placeholder="PONTHULI:<shop code>"
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => onScan(text)}
      />
    </View>
  );
};

export const DatePicker = ({
  value,
  minimumDate,
  maximumDate,
  onSelect,
  onDismiss,
}) => {
  const { t } = useTranslation();
  const [date, setDate] = useState(value);
  return (
    <Dialog
      icon="calendar"
      title={t('common.chooseDate')}
      confirmLabel={t('common.done')}
      onConfirm={() => onSelect(date)}
      onCancel={onDismiss}
    >
      <input
        type="date"
        required
        aria-label={t('common.chooseDate')}
        defaultValue={value}
        min={minimumDate}
        max={maximumDate}
        onChange={({ target }) =>
          setDate(target.validity.valid ? target.value : value)
        }
        style={DATE_INPUT_STYLE}
      />
    </Dialog>
  );
};

const styles = StyleSheet.create({
  scanner: {
    justifyContent: 'center',
    padding: spacing.xxl + spacing.lg,
    backgroundColor: colors.text,
  },
});
