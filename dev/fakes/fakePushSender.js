/** Add a token to failingTokens or invalidTokens to simulate that response from the service. */
export const createFakePushSender = () => {
  const messages = [];
  const failingTokens = new Set();
  const invalidTokens = new Set();

  const sendPush = async message => {
    if (failingTokens.has(message.token)) {
      throw new Error('Fake push service is unavailable');
    }
    const isTokenValid = !invalidTokens.has(message.token);
    if (isTokenValid) {
      messages.push(message);
    }
    return { isTokenValid };
  };

  return { messages, failingTokens, invalidTokens, sendPush };
};
