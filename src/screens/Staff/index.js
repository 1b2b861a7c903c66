import { InviteStaffScreen } from './InviteStaffScreen';
import { StaffMemberScreen } from './StaffMemberScreen';
import { StaffScreen } from './StaffScreen';

export const staffScreens = {
  Staff: StaffScreen,
  InviteStaff: InviteStaffScreen,
  StaffMember: StaffMemberScreen,
};
