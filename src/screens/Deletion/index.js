import { DeleteDataScreen } from './DeleteDataScreen';

export const deletionScreens = { DeleteData: DeleteDataScreen };
