import { LiabilityScreen } from './LiabilityScreen';
import { ReportsScreen } from './ReportsScreen';

export const reportScreens = {
  Liability: LiabilityScreen,
  Reports: ReportsScreen,
};
