import { formatRupees, multiplyAmount } from '@ponthuli/domain/money.js';
import { countOverdueInstalments } from '@ponthuli/domain/schedule.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { DueBadge } from '../../../components/cards/DueBadge';
import { MembershipProgress } from '../../../components/cards/MembershipProgress';
import {
  AppText,
  Card,
  Column,
  Row,
  Touchable,
} from '../../../components/common';
import { getToday } from '../../../utils/today';

/** Returns the balance of a completed membership, the total of overdue instalments, or null. */
const describeAmount = (t, membership) => {
  const { status, type, gramsAccrued, paidTotal, instalment, minInstalment } =
    membership;
  if (status === 'completed') {
    return type === 'goldWeight'
      ? t('common.grams', { grams: gramsAccrued })
      : formatRupees(paidTotal);
  }
  const amount = multiplyAmount(
    instalment ?? minInstalment,
    countOverdueInstalments(membership, getToday()),
  );
  if (amount === 0) {
    return null;
  }
  return t(instalment ? 'common.rupees' : 'common.fromRupees', { amount });
};

/** A press opens the membership, unless onPress is given. children go below its summary. */
export const MembershipCard = ({
  membership,
  isHolderFirst = true,
  onPress,
  children,
}) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const amountText = describeAmount(t, membership);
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
          <Row spread wrap>
            <DueBadge membership={membership} />
            {amountText && <AppText weight="bold">{amountText}</AppText>}
          </Row>
        </Column>
      </Touchable>
      {children}
    </Card>
  );
};
