import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, Row } from '../../../components/common';
import { PayNowButton } from '../../../components/pay/PayNowButton';
import { BillsButton } from './BillsButton';

const FINAL_STATUSES = ['completed', 'closed', 'rejected'];

/** Offers the next instalment, or another scheme once there is nothing left to pay. */
export const CustomerActions = ({ membership }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { shop, status, startDate } = membership;
  const canJoinAgain = FINAL_STATUSES.includes(status) && !shop.archivedAt;

  return (
    <Row gap="sm" wrap>
      {startDate !== null && <BillsButton membership={membership} />}
      <PayNowButton fill hasAmountLabel membership={membership} shop={shop} />
      {canJoinAgain && (
        <Button
          fill
          label={t('savings.viewSchemes')}
          onPress={() => navigation.navigate('Shop', { shopId: shop.id })}
        />
      )}
    </Row>
  );
};
