import { useTranslation } from 'react-i18next';
import { ListCard, ListRow } from '../../../components/common';
import { OpenMemberships } from './OpenMemberships';

export const DeletionSummary = ({ erasureDate, memberships, ownedShops }) => {
  const { t } = useTranslation();
  return (
    <>
      <ListCard>
        <ListRow
          icon="account-remove-outline"
          iconTone="error"
          title={t('deletion.erasedTitle', { erasureDate })}
          subtitle={t('deletion.erasedHelp')}
        />
        <ListRow
          icon="receipt-text-outline"
          title={t('deletion.keptTitle')}
          subtitle={t('deletion.keptHelp')}
        />
        {ownedShops.length > 0 && (
          <ListRow
            icon="store-off-outline"
            iconTone="warning"
            title={t('deletion.archivedTitle', {
              shopNames: ownedShops.map(({ name }) => name).join(', '),
            })}
            subtitle={t('deletion.archivedHelp')}
          />
        )}
        <ListRow
          icon="undo-variant"
          iconTone="success"
          title={t('deletion.undoTitle')}
          subtitle={t('deletion.undoHelp')}
        />
      </ListCard>
      {memberships.length > 0 && <OpenMemberships memberships={memberships} />}
    </>
  );
};
