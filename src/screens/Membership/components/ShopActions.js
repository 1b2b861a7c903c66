import { countPayableInstalments } from '@ponthuli/domain/schedule.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, Row } from '../../../components/common';
import { usePermissions } from '../../../features/session/sessionHooks';
import { BillsButton } from './BillsButton';

export const ShopActions = ({ membership }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPermitted = usePermissions();
  const params = { membershipId: membership.id };
  const canRecordPayment = countPayableInstalments(membership) > 0;
  const canClose =
    membership.status === 'completed' && isPermitted('membership:write');

  return (
    <Row gap="sm" wrap>
      <BillsButton membership={membership} />
      {canRecordPayment && (
        <Button
          fill
          requiresNetwork
          label={t('savings.recordPayment')}
          onPress={() => navigation.navigate('RecordPayment', params)}
        />
      )}
      {canClose && (
        <Button
          fill
          label={t('closing.titles.CloseMembership')}
          onPress={() => navigation.navigate('CloseMembership', params)}
        />
      )}
    </Row>
  );
};
