import { Row } from '../../../components/common';
import { buildReminderMessage } from '../../../features/memberships/buildReminderMessage';
import { useStaffRole } from '../../../features/session/sessionHooks';
import { ContactButtons } from './ContactButtons';
import { MembershipActions } from './MembershipActions';
import { MembershipCard } from './MembershipCard';

/** A due, overdue or matured item of GET /memberships. customerPhone is null after erasure. */
export const DueCard = ({ membership }) => {
  const { shopName } = useStaffRole();
  return (
    <MembershipCard membership={membership}>
      <Row gap="sm" wrap>
        {membership.customerPhone && (
          <ContactButtons
            name={membership.holderName}
            phone={membership.customerPhone}
            buildMessage={() => buildReminderMessage(membership, shopName)}
          />
        )}
        <MembershipActions membership={membership} />
      </Row>
    </MembershipCard>
  );
};
