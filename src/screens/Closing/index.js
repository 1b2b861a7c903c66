import { CloseMembershipScreen } from './CloseMembershipScreen';
import { EditMembershipScreen } from './EditMembershipScreen';
import { OpeningBalanceScreen } from './OpeningBalanceScreen';
import { ReopenMembershipScreen } from './ReopenMembershipScreen';
import { TransferMembershipScreen } from './TransferMembershipScreen';

export const closingScreens = {
  CloseMembership: CloseMembershipScreen,
  EditMembership: EditMembershipScreen,
  OpeningBalance: OpeningBalanceScreen,
  ReopenMembership: ReopenMembershipScreen,
  TransferMembership: TransferMembershipScreen,
};
