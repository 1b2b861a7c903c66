import { CustomerEditorScreen } from './CustomerEditorScreen';
import { CustomerScreen } from './CustomerScreen';
import { EnrolScreen } from './EnrolScreen';
import { MembershipListScreen } from './MembershipListScreen';
import { PickMembershipScreen } from './PickMembershipScreen';

export const customerScreens = {
  Customer: CustomerScreen,
  CustomerEditor: CustomerEditorScreen,
  Enrol: EnrolScreen,
  MembershipList: MembershipListScreen,
  PickMembership: PickMembershipScreen,
};
