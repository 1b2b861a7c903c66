import { GoldRateEditorScreen } from './GoldRateEditorScreen';
import { RateHistoryScreen } from './RateHistoryScreen';

export const goldRateScreens = {
  GoldRateEditor: GoldRateEditorScreen,
  RateHistory: RateHistoryScreen,
};
