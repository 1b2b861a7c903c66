import { AddCustomerScreen } from './AddCustomerScreen';
import { CustomerScreen } from './CustomerScreen';
import { EditCustomerScreen } from './EditCustomerScreen';
import { EnrolScreen } from './EnrolScreen';
import { MembershipListScreen } from './MembershipListScreen';
import { PickMembershipScreen } from './PickMembershipScreen';

export const customerScreens = {
  AddCustomer: AddCustomerScreen,
  Customer: CustomerScreen,
  EditCustomer: EditCustomerScreen,
  Enrol: EnrolScreen,
  MembershipList: MembershipListScreen,
  PickMembership: PickMembershipScreen,
};
