import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { SchemeCard } from '../../components/cards/SchemeCard';
import { Button, PagedList, Screen } from '../../components/common';
import { useGetSchemesInfiniteQuery } from '../../features/schemes/schemesApi';
import { useStaffRole } from '../../features/session/sessionHooks';

export const SchemesScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { shopId } = useStaffRole();
  const query = useGetSchemesInfiniteQuery({ shopId });

  const renderScheme = useCallback(
    ({ item: scheme }) => (
      <SchemeCard
        scheme={scheme}
        onPress={() => navigation.navigate('SchemeEditor', { scheme })}
      />
    ),
    [navigation],
  );

  return (
    <Screen
      title={t('schemes.title')}
      query={query}
      isScrollable={false}
      footer={
        <Button
          icon="plus"
          requiresNetwork
          label={t('schemes.new')}
          onPress={() => navigation.navigate('SchemeEditor')}
        />
      }
    >
      <PagedList
        query={query}
        renderItem={renderScheme}
        emptyState={{
          icon: 'piggy-bank-outline',
          title: t('schemes.empty'),
          message: t('schemes.emptyHelp'),
        }}
      />
    </Screen>
  );
};
