import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { EmptyState, Screen } from '../../components/common';
import { setActiveShop } from '../../features/session/sessionSlice';

export const NoAccessScreen = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  return (
    <Screen title={t('common.appName')}>
      <EmptyState
        icon="lock-outline"
        title={t('errors.NO_SHOP_ACCESS')}
        message={t('settings.noAccessHelp')}
        action={{
          label: t('settings.openMySavings'),
          onPress: () => dispatch(setActiveShop(null)),
        }}
      />
    </Screen>
  );
};
