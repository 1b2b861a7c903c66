export const VerifyQueueScreen = () => null;
