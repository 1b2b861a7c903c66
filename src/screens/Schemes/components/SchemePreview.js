import { schemeTermsSchema } from '@ponthuli/domain/schemas/schemes.js';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/common';
import { describeProjection } from '../../../features/schemes/describeScheme';

/** Shows what a customer pays and gets, once the form's terms are valid. */
export const SchemePreview = () => {
  const { t } = useTranslation();
  const { data: terms } = schemeTermsSchema.safeParse(useWatch());
  return terms ? (
    <Notice
      tone="gold"
      icon="gift-outline"
      message={describeProjection(t, terms)}
    />
  ) : null;
};
