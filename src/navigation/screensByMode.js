import { auditScreens } from '../screens/Audit';
import { OtpScreen } from '../screens/Auth/OtpScreen';
import { ProfileScreen } from '../screens/Auth/ProfileScreen';
import { SignInScreen } from '../screens/Auth/SignInScreen';
import { billScreens } from '../screens/Bills';
import { catalogueScreens } from '../screens/Catalogue';
import { closingScreens } from '../screens/Closing';
import { customerScreens } from '../screens/Customers';
import { deletionScreens } from '../screens/Deletion';
import { DeletionPendingScreen } from '../screens/Deletion/DeletionPendingScreen';
import { goldRateScreens } from '../screens/GoldRates';
import { importExportScreens } from '../screens/ImportExport';
import { MembershipScreen } from '../screens/Membership/MembershipScreen';
import { notificationScreens } from '../screens/Notifications';
import { payScreens } from '../screens/Pay';
import { paymentScreens } from '../screens/Payments';
import { reportScreens } from '../screens/Reports';
import { schemeScreens } from '../screens/Schemes';
import { NoAccessScreen } from '../screens/Settings/NoAccessScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { shopScreens } from '../screens/Shops';
import { staffScreens } from '../screens/Staff';
import { CustomerTabs, StaffTabs } from './RoleTabs';

const SIGNED_IN_SCREENS = {
  Membership: MembershipScreen,
  Profile: ProfileScreen,
  Settings: SettingsScreen,
  ...auditScreens,
  ...billScreens,
  ...catalogueScreens,
  ...closingScreens,
  ...customerScreens,
  ...deletionScreens,
  ...goldRateScreens,
  ...importExportScreens,
  ...notificationScreens,
  ...payScreens,
  ...paymentScreens,
  ...reportScreens,
  ...schemeScreens,
  ...shopScreens,
  ...staffScreens,
};

/** The routes of each session state. The first route of each is its initial route. */
export const SCREENS_BY_MODE = {
  signedOut: { SignIn: SignInScreen, Otp: OtpScreen },
  profileSetup: { Profile: ProfileScreen },
  deletionPending: { DeletionPending: DeletionPendingScreen },
  noAccess: { NoAccess: NoAccessScreen },
  customer: { Tabs: CustomerTabs, ...SIGNED_IN_SCREENS },
  staff: { Tabs: StaffTabs, ...SIGNED_IN_SCREENS },
};
