import { ExportScreen } from './ExportScreen';
import { ImportScreen } from './ImportScreen';

export const importExportScreens = {
  Export: ExportScreen,
  Import: ImportScreen,
};
