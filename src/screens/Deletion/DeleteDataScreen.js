import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, QueryScreen } from '../../components/common';
import { useGetDeletionPreviewQuery } from '../../features/deletion/deletionApi';
import { BlockingShops } from './components/BlockingShops';
import { DeletionDialog } from './components/DeletionDialog';
import { DeletionSummary } from './components/DeletionSummary';

const listBlockingShops = ({ ownedShops }) =>
  ownedShops.filter(shop => shop.openMembershipCount > 0);

const isDeletionAllowed = preview => listBlockingShops(preview).length === 0;

export const DeleteDataScreen = () => {
  const { t } = useTranslation();
  const query = useGetDeletionPreviewQuery();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  const renderFooter = preview =>
    isDeletionAllowed(preview) && (
      <Button
        variant="danger"
        label={t('deletion.title')}
        requiresNetwork
        onPress={() => setIsDialogOpen(true)}
      />
    );

  return (
    <>
      <QueryScreen
        title={t('deletion.title')}
        query={query}
        renderFooter={renderFooter}
      >
        {preview =>
          isDeletionAllowed(preview) ? (
            <DeletionSummary {...preview} />
          ) : (
            <BlockingShops shops={listBlockingShops(preview)} />
          )
        }
      </QueryScreen>
      {isDialogOpen && (
        <DeletionDialog onClose={() => setIsDialogOpen(false)} />
      )}
    </>
  );
};
