import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow, SectionHeading } from '../../../components/common';
import { usePermissions } from '../../../features/session/sessionHooks';
import { getToday } from '../../../utils/today';

const listSteps = dashboard => [
  {
    name: 'setRate',
    icon: 'gold',
    route: 'GoldRateEditor',
    permission: 'goldRate:write',
    isDone: dashboard.goldRate?.date === getToday(),
  },
  {
    name: 'createScheme',
    icon: 'book-plus-outline',
    route: 'SchemeEditor',
    permission: 'scheme:write',
    isDone: dashboard.hasSchemes,
  },
  {
    name: 'shareCode',
    icon: 'qrcode',
    route: 'ShopCode',
    permission: 'customer:write',
    isDone: dashboard.hasCustomers,
  },
  {
    name: 'enableOnlinePay',
    icon: 'cellphone-check',
    route: 'ShopSettings',
    permission: 'shop:write',
    isDone: dashboard.onlinePayEnabled,
  },
];

/** Lists a new shop's set-up steps until all are done or the shop has its first payment. */
export const FirstSteps = ({ dashboard }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPermitted = usePermissions();
  const steps = listSteps(dashboard).filter(step =>
    isPermitted(step.permission),
  );

  if (dashboard.latestPayments.length > 0 || steps.every(step => step.isDone)) {
    return null;
  }
  return (
    <>
      <SectionHeading>{t('dashboard.firstSteps')}</SectionHeading>
      <ListCard>
        {steps.map(({ name, icon, route, isDone }) => (
          <ListRow
            key={name}
            icon={isDone ? 'check' : icon}
            iconTone={isDone ? 'success' : 'gold'}
            title={t(`dashboard.steps.${name}.title`)}
            subtitle={t(
              isDone ? 'dashboard.stepDone' : `dashboard.steps.${name}.help`,
            )}
            onPress={() => navigation.navigate(route)}
          />
        ))}
      </ListCard>
    </>
  );
};
