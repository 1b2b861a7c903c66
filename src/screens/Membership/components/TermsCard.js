import { formatDate } from '@ponthuli/domain/format.js';
import { formatPhone } from '@ponthuli/domain/phone.js';
import { useTranslation } from 'react-i18next';
import {
  Card,
  DetailRow,
  Notice,
  SectionHeading,
} from '../../../components/common';
import { describeInstalment } from '../../../features/savings/describeInstalment';
import { useLocale } from '../../../hooks/useLocale';

export const TermsCard = ({ membership, isStaffView }) => {
  const { t } = useTranslation();
  const locale = useLocale();
  const {
    shop,
    holderName,
    customerPhone,
    nomineeName,
    type,
    months,
    startDate,
    dueDay,
    bonusRule,
  } = membership;

  return (
    <>
      <SectionHeading>{t('savings.details')}</SectionHeading>
      <Card>
        {!isStaffView && (
          <DetailRow label={t('savings.shop')} value={shop.name} />
        )}
        <DetailRow label={t('savings.holder')} value={holderName} />
        {isStaffView && customerPhone && (
          <DetailRow
            label={t('common.mobileNumber')}
            value={formatPhone(customerPhone)}
          />
        )}
        {nomineeName && (
          <DetailRow label={t('savings.nominee')} value={nomineeName} />
        )}
        <DetailRow
          label={t('savings.schemeType')}
          value={t(`terms.schemeType.${type}`)}
        />
        <DetailRow
          label={t('savings.instalment')}
          value={`${describeInstalment(t, membership)} × ${months}`}
        />
        {startDate && (
          <DetailRow
            label={t('savings.started')}
            value={formatDate(startDate, locale)}
          />
        )}
        {dueDay && (
          <DetailRow
            label={t('savings.dueDay')}
            value={t('savings.dueDayValue', { dueDay })}
          />
        )}

        {bonusRule && (
          <Notice tone="gold" icon="gift-outline" message={bonusRule} />
        )}
      </Card>
    </>
  );
};
