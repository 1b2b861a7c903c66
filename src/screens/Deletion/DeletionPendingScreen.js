export const DeletionPendingScreen = () => null;
