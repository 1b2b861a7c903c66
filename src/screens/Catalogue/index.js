import { CatalogueEditorScreen } from './CatalogueEditorScreen';
import { DesignDetailScreen } from './DesignDetailScreen';
import { DesignEditorScreen } from './DesignEditorScreen';

export const catalogueScreens = {
  CatalogueEditor: CatalogueEditorScreen,
  DesignDetail: DesignDetailScreen,
  DesignEditor: DesignEditorScreen,
};
