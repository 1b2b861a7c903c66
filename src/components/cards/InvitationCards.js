import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors } from '../../constants';
import { useGetMeQuery } from '../../features/session/sessionApi';
import { useUser } from '../../features/session/sessionHooks';
import { useSwitchToNewRole } from '../../features/shops/useSwitchToNewRole';
import {
  useAcceptInvitationMutation,
  useDeclineInvitationMutation,
} from '../../features/staff/staffApi';
import { useAction } from '../../hooks/useAction';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { AppText, Avatar, Button, Card, Column, Row } from '../common';

const InvitationCard = ({
  invitation: { id, shopId, shopName, shopLogoUrl, role },
}) => {
  const { t } = useTranslation();
  const switchToNewRole = useSwitchToNewRole();
  const [acceptInvitation] = useAcceptInvitationMutation();
  const [declineInvitation] = useDeclineInvitationMutation();

  const [handleAccept, isAccepting] = useAction(async () => {
    await acceptInvitation(id).unwrap();
    await switchToNewRole(shopId);
  });

  const [handleDecline, isDeclining] = useConfirmedAction(
    {
      title: t('staff.invitation.declineTitle'),
      message: t('staff.invitation.declineMessage', { shopName }),
      confirmLabel: t('staff.invitation.decline'),
      isDestructive: true,
    },
    () => declineInvitation(id).unwrap(),
  );

  return (
    <Card style={styles.card}>
      <Row>
        <Avatar name={shopName} imageUrl={shopLogoUrl} />
        <Column fill>
          <AppText variant="heading">{shopName}</AppText>
          <AppText color={colors.textSecondary}>
            {t(`staff.invitation.${role}`)}
          </AppText>
        </Column>
      </Row>
      <Row gap="sm" wrap>
        <Button
          fill
          requiresNetwork
          variant="outline"
          label={t('staff.invitation.decline')}
          isLoading={isDeclining}
          disabled={isAccepting}
          onPress={handleDecline}
        />
        <Button
          fill
          requiresNetwork
          label={t('staff.invitation.accept')}
          isLoading={isAccepting}
          disabled={isDeclining}
          onPress={handleAccept}
        />
      </Row>
    </Card>
  );
};

/** Shows a card for each of the user's pending staff invitations. */
export const InvitationCards = () => {
  const { staffRoles } = useUser();
  // Refreshes the user on mount, so an invitation sent while the app is open appears.
  useGetMeQuery();

  return staffRoles
    .filter(({ status }) => status === 'invited')
    .map(invitation => (
      <InvitationCard key={invitation.id} invitation={invitation} />
    ));
};

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderColor: colors.gold },
});
