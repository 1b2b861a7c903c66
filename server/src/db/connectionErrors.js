// SQLSTATE classes 08 (connection), 53 (resources) and 57P (shutdown), and socket errors.
const CONNECTION_ERROR_CODE = /^(08|53|57P|ECONN|EPIPE|ETIMEDOUT)/;
// pg gives these errors no code.
const CONNECTION_ERROR_MESSAGE =
  /^(Connection terminated|Client has encountered a connection error|timeout exceeded when trying to connect)/;

export const isConnectionError = ({ code, message }) =>
  CONNECTION_ERROR_CODE.test(code) || CONNECTION_ERROR_MESSAGE.test(message);
