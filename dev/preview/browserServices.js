const downloadFile = async ({ uri, fileName, mimeType }) => {
  const link = document.createElement('a');
  link.href = uri;
  // The browser's pdfRenderer returns the HTML that a phone would print.
  link.download =
    mimeType === 'application/pdf' ? `${fileName}.html` : fileName;
  link.click();
};

export const fileSharer = {
  shareFile: downloadFile,
  shareToWhatsApp: downloadFile,
};

export const fileStorage = {
  writeFile: async ({ base64 }) =>
    `data:application/octet-stream;base64,${base64}`,
  copyFile: async ({ sourceUri }) => sourceUri,
  deleteAllFiles: async () => {},
};

export const pdfRenderer = {
  renderPdf: async html =>
    URL.createObjectURL(new Blob([html], { type: 'text/html' })),
};

export const otpListener = { listenForOtp: () => () => {} };

export const notificationService = {
  hasPermission: async () => window.Notification?.permission === 'granted',
  requestPermission: async () =>
    (await window.Notification?.requestPermission()) === 'granted',
  getPushToken: async () => null,
  showNotification: async ({ title, body }) =>
    console.info(`Notification: ${title}: ${body}`),
  dismissNotifications: async () => {},
  addTapListener: () => () => {},
  setBackgroundPolling: async () => {},
};
