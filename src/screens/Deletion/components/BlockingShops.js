import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import {
  AppText,
  Avatar,
  Card,
  Decoration,
  IconCircle,
  ListCard,
  ListRow,
  Row,
  SectionHeading,
} from '../../../components/common';
import { colors } from '../../../constants';
import { setActiveShop } from '../../../features/session/sessionSlice';

export const BlockingShops = ({ shops }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();

  const openShop = shopId => {
    navigation.popToTop();
    dispatch(setActiveShop(shopId));
  };

  return (
    <>
      <Card>
        <Row>
          <Decoration>
            <IconCircle name="store-alert-outline" tone="warning" />
          </Decoration>
          <SectionHeading>{t('deletion.blockedTitle')}</SectionHeading>
        </Row>
        <AppText color={colors.textSecondary}>
          {t('deletion.blockedHelp')}
        </AppText>
      </Card>
      <ListCard>
        {shops.map(({ id, name, openMembershipCount }) => (
          <ListRow
            key={id}
            leading={<Avatar name={name} />}
            title={name}
            subtitle={t('deletion.openPassbookCount', {
              count: openMembershipCount,
            })}
            onPress={() => openShop(id)}
          />
        ))}
      </ListCard>
    </>
  );
};
