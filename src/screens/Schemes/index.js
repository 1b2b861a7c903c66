import { SchemeDetailScreen } from './SchemeDetailScreen';
import { SchemeEditorScreen } from './SchemeEditorScreen';
import { SchemesScreen } from './SchemesScreen';

export const schemeScreens = {
  Schemes: SchemesScreen,
  SchemeEditor: SchemeEditorScreen,
  SchemeDetail: SchemeDetailScreen,
};
