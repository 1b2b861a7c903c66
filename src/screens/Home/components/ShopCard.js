import { useNavigation } from '@react-navigation/native';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DueBadge } from '../../../components/cards/DueBadge';
import { GoldRateStrip } from '../../../components/cards/GoldRateStrip';
import { MembershipProgress } from '../../../components/cards/MembershipProgress';
import {
  AppText,
  Avatar,
  Button,
  Caption,
  Card,
  Chevron,
  Column,
  Divider,
  Row,
  Touchable,
} from '../../../components/common';
import { PayNowButton } from '../../../components/pay/PayNowButton';
import {
  hasOpenMembership,
  isCurrentMembership,
  isDueSoon,
} from '../../../features/savings/membershipState';

const MembershipSection = ({ membership, shop }) => {
  const navigation = useNavigation();
  return (
    <Column gap="sm">
      <Touchable
        onPress={() =>
          navigation.navigate('Membership', { membershipId: membership.id })
        }
      >
        <MembershipProgress membership={membership} />
      </Touchable>
      <Row spread wrap>
        <DueBadge membership={membership} />
        <PayNowButton
          fill
          membership={membership}
          shop={shop}
          isHidden={!isDueSoon(membership)}
        />
      </Row>
    </Column>
  );
};

export const ShopCard = ({ shop }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isHistoryVisible, setIsHistoryVisible] = useState(false);
  const currentMemberships = shop.memberships.filter(isCurrentMembership);
  const pastMemberships = shop.memberships.filter(
    membership => !isCurrentMembership(membership),
  );
  const memberships = isHistoryVisible
    ? [...currentMemberships, ...pastMemberships]
    : currentMemberships;
  const openShop = () => navigation.navigate('Shop', { shopId: shop.id });

  return (
    <Card>
      <Touchable onPress={openShop}>
        <Row gap="sm">
          <Avatar name={shop.name} imageUrl={shop.logoUrl} />
          <Column fill>
            <AppText variant="heading">{shop.name}</AppText>
            {shop.address && <Caption>{shop.address}</Caption>}
          </Column>
          <Chevron />
        </Row>
      </Touchable>
      <GoldRateStrip shop={shop} />
      {memberships.map((membership, index) => (
        <Fragment key={membership.id}>
          {index > 0 && <Divider />}
          <MembershipSection membership={membership} shop={shop} />
        </Fragment>
      ))}
      {!hasOpenMembership(shop) && !shop.archivedAt && (
        <Button
          variant="outline"
          label={t('savings.viewSchemes')}
          onPress={openShop}
        />
      )}
      {pastMemberships.length > 0 && !isHistoryVisible && (
        <Button
          variant="text"
          label={t('savings.showPast', {
            membershipCount: pastMemberships.length,
          })}
          onPress={() => setIsHistoryVisible(true)}
        />
      )}
    </Card>
  );
};
