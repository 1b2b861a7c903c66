import { formatShopPhone } from '@ponthuli/domain/shopPhone.js';
import { useTranslation } from 'react-i18next';
import { ShopContactButtons } from '../../../components/cards/ShopContactButtons';
import { AppText, Avatar, Card, Column, Row } from '../../../components/common';
import { colors } from '../../../constants';

export const ShopContactCard = ({ shop }) => {
  const { t } = useTranslation();

  if (!shop.address && !shop.phone) {
    return null;
  }
  return (
    <Card>
      <Row>
        <Avatar name={shop.name} imageUrl={shop.logoUrl} />
        <Column fill>
          {shop.address && <AppText variant="label">{shop.address}</AppText>}
          {shop.phone && (
            <AppText color={colors.textSecondary}>
              {formatShopPhone(shop.phone)}
            </AppText>
          )}
        </Column>
      </Row>
      <ShopContactButtons shop={shop} message={t('shops.page.enquiry')} />
    </Card>
  );
};
