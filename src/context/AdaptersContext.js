import { createContext, useContext } from 'react';

/**
 * The services that an entry point passes to App. Dates are YYYY-MM-DD.
 *
 * httpClient           an axios instance
 * fileStorage          writeFile({ fileName, base64 }) and copyFile({ fileName, sourceUri })
 *                      resolve to a URI, and copyFile removes its source; deleteAllFiles()
 * fileSharer           shareFile(file), shareToWhatsApp(file); file is { uri, fileName, mimeType }.
 *                      Both also resolve when the user cancels.
 * pdfRenderer          renderPdf(html) resolves to the URI of a temporary A4 PDF
 * otpListener          listenForOtp(onCode) returns a function that stops listening
 * notificationService  hasPermission() and requestPermission() resolve to a boolean;
 *                      getPushToken() to a token or null;
 *                      showNotification({ id, title, body, data }); dismissNotifications();
 *                      addTapListener(onTap) returns a function that removes it, and calls
 *                      onTap(data), also for the tap that launched the app;
 *                      setBackgroundPolling(isEnabled)
 * QrScanner            props: onScan(text), onUnavailable(), style
 * CheckoutView         props: url, onLoadError()
 * DatePicker           open while mounted; props: value, minimumDate, maximumDate,
 *                      onSelect(date), onDismiss()
 */
export const AdaptersContext = createContext(null);

export const useAdapters = () => useContext(AdaptersContext);
