export const createFakeSmsSender = ({ onMessage } = {}) => {
  const messages = [];
  return {
    messages,
    sendOtp: async message => {
      messages.push(message);
      onMessage?.(message);
    },
  };
};
