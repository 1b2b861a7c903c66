import { AUDIT_CATEGORIES } from '@ponthuli/domain/auditCategories.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList, Screen, SegmentedControl } from '../../components/common';
import { useGetAuditEventsInfiniteQuery } from '../../features/audit/auditApi';
import { useStaffRole } from '../../features/session/sessionHooks';
import { AuditEventCard } from './components/AuditEventCard';

const CATEGORIES = ['all', ...Object.keys(AUDIT_CATEGORIES)];

const renderEvent = ({ item }) => <AuditEventCard event={item} />;

export const AuditLogScreen = () => {
  const { t } = useTranslation();
  const { shopId } = useStaffRole();
  const [category, setCategory] = useState('all');
  const query = useGetAuditEventsInfiniteQuery(
    category === 'all' ? { shopId } : { shopId, category },
  );

  return (
    <Screen title={t('audit.title')} query={query} isScrollable={false}>
      <PagedList
        query={query}
        renderItem={renderEvent}
        header={
          <SegmentedControl
            options={CATEGORIES.map(value => ({
              value,
              label: t(`audit.categories.${value}`),
            }))}
            value={category}
            onChange={setCategory}
          />
        }
        emptyState={{
          icon: 'history',
          title: t('audit.emptyTitle'),
          message: t('audit.emptyHelp'),
          action: {
            variant: 'outline',
            label: t('audit.showAll'),
            onPress: () => setCategory('all'),
          },
        }}
      />
    </Screen>
  );
};
