import { useTranslation } from 'react-i18next';
import { EmptyState, QueryScreen } from '../../components/common';
import { useGetShopQuery } from '../../features/savings/savingsApi';
import { useStaffRole } from '../../features/session/sessionHooks';
import { JoinButton } from './components/JoinButton';
import { SchemeRules } from './components/SchemeRules';
import { SchemeSummary } from './components/SchemeSummary';

export const SchemeDetailScreen = ({ navigation, route }) => {
  const { shopId, schemeId } = route.params;
  const { t } = useTranslation();
  const isStaffView = Boolean(useStaffRole());
  const query = useGetShopQuery(shopId);
  const scheme = query.currentData?.schemes.find(({ id }) => id === schemeId);

  return (
    <QueryScreen
      query={query}
      title={scheme?.name ?? t('schemes.scheme')}
      renderFooter={() =>
        scheme && !isStaffView && <JoinButton scheme={scheme} />
      }
    >
      {shop =>
        scheme ? (
          <>
            <SchemeSummary scheme={scheme} shopName={shop.name} />
            <SchemeRules scheme={scheme} shop={shop} />
          </>
        ) : (
          <EmptyState
            icon="archive-outline"
            title={t('errors.SCHEME_ARCHIVED')}
            action={{
              label: t('savings.viewSchemes'),
              onPress: navigation.goBack,
            }}
          />
        )
      }
    </QueryScreen>
  );
};
