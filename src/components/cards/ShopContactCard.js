import { formatShopPhone } from '@ponthuli/domain/shopPhone.js';
import { AppText, Avatar, Caption, Card, Column, Row } from '../common';
import { ShopContactButtons } from './ShopContactButtons';

/** Renders nothing for a shop with no address or phone. message prefills the WhatsApp chat. */
export const ShopContactCard = ({ shop, message }) =>
  (shop.address || shop.phone) && (
    <Card>
      <Row>
        <Avatar name={shop.name} imageUrl={shop.logoUrl} />
        <Column fill>
          <AppText variant="label">{shop.name}</AppText>
          {shop.address && <Caption>{shop.address}</Caption>}
          {shop.phone && <Caption>{formatShopPhone(shop.phone)}</Caption>}
        </Column>
      </Row>
      <ShopContactButtons shop={shop} message={message} />
    </Card>
  );
