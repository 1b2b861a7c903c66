import { useNavigation } from '@react-navigation/native';
import { DueBadge } from '../../../components/cards/DueBadge';
import { MembershipProgress } from '../../../components/cards/MembershipProgress';
import { Card, Column, Row, Touchable } from '../../../components/common';

/** A press opens the membership, unless onPress is given. children go below its summary. */
export const MembershipCard = ({
  membership,
  isHolderFirst = true,
  onPress,
  children,
}) => {
  const navigation = useNavigation();
  const openMembership = () =>
    navigation.navigate('Membership', { membershipId: membership.id });

  return (
    <Card>
      <Touchable onPress={onPress ?? openMembership}>
        <Column gap="sm">
          <MembershipProgress
            membership={membership}
            isHolderFirst={isHolderFirst}
          />
          <Row>
            <DueBadge membership={membership} />
          </Row>
        </Column>
      </Touchable>
      {children}
    </Card>
  );
};
