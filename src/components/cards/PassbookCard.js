import { Card, Row } from '../common';
import { DueBadge } from './DueBadge';
import { MembershipProgress } from './MembershipProgress';

/** Tells staff which membership a screen is about. */
export const PassbookCard = ({ membership, onPress }) => (
  <Card onPress={onPress}>
    <MembershipProgress membership={membership} isHolderFirst />
    <Row>
      <DueBadge membership={membership} />
    </Row>
  </Card>
);
