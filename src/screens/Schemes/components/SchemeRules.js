import { useTranslation } from 'react-i18next';
import { ListCard, ListRow, SectionHeading } from '../../../components/common';
import { SCHEME_TYPE_ICONS } from '../../../features/schemes/describeScheme';

export const SchemeRules = ({
  scheme: { type, months, bonusPercent },
  shop,
}) => {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeading>{t('schemes.rules.title')}</SectionHeading>
      <ListCard>
        <ListRow
          icon={SCHEME_TYPE_ICONS[type]}
          title={t(`terms.schemeType.${type}`)}
          subtitle={t(`schemes.typeHelp.${type}`)}
        />
        <ListRow
          icon="wallet-outline"
          title={t(
            shop.paymentMethods.length > 0
              ? 'schemes.rules.payInApp'
              : 'schemes.rules.payAtShop',
          )}
          subtitle={t('schemes.rules.payHelp')}
        />
        <ListRow
          icon="necklace"
          title={t('schemes.rules.maturity', { count: months })}
          subtitle={t('schemes.rules.maturityHelp')}
        />
        {bonusPercent > 0 && (
          <ListRow
            icon="gift-outline"
            title={t('schemes.bonus')}
            subtitle={t('schemes.rules.bonusHelp', { bonusPercent })}
          />
        )}
      </ListCard>
    </>
  );
};
