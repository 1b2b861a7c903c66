import { useTranslation } from 'react-i18next';
import { colors } from '../../constants';
import { translateError } from '../../utils/messages';
import { AppText, Caption, Column } from '../common';

/** Puts a label above an input, and its error or hint below. error comes from useController. */
export const Field = ({ label, isOptional, hint, error, children }) => {
  const { t } = useTranslation();
  return (
    <Column gap="xs">
      <AppText variant="label">
        {isOptional ? t('common.optionalLabel', { label }) : label}
      </AppText>
      {children}
      {error && (
        <AppText role="alert" aria-live="polite" color={colors.error}>
          {error.apiError
            ? translateError(error.apiError)
            : t([`validation.${error.message}`, 'validation.INVALID_VALUE'])}
        </AppText>
      )}
      {hint && !error ? <Caption>{hint}</Caption> : null}
    </Column>
  );
};
