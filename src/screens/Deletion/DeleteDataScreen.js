import { useTranslation } from 'react-i18next';
import { QueryScreen } from '../../components/common';
import { useGetDeletionPreviewQuery } from '../../features/deletion/deletionApi';
import { BlockingShops } from './components/BlockingShops';
import { DeletionForm } from './components/DeletionForm';

export const DeleteDataScreen = () => {
  const { t } = useTranslation();
  const query = useGetDeletionPreviewQuery();
  const blockingShops = query.data?.ownedShops.filter(
    shop => shop.openMembershipCount > 0,
  );

  if (blockingShops?.length === 0) {
    return <DeletionForm previewQuery={query} />;
  }
  return (
    <QueryScreen title={t('deletion.title')} query={query}>
      {() => <BlockingShops shops={blockingShops} />}
    </QueryScreen>
  );
};
