export const createFakePushSender = () => ({ messages: [] });
