import { BillScreen } from './BillScreen';
import { BillsScreen } from './BillsScreen';

export const billScreens = { Bill: BillScreen, Bills: BillsScreen };
