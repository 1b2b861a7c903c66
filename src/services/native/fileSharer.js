import { Platform } from 'react-native';
import Share, { Social } from 'react-native-share';

// In order of preference. AndroidManifest.xml lists both packages under <queries>.
const WHATSAPP_APPS = [
  { packageName: 'com.whatsapp', social: Social.Whatsapp },
  { packageName: 'com.whatsapp.w4b', social: Social.Whatsappbusiness },
];

const findWhatsAppApp = async () => {
  for (const app of WHATSAPP_APPS) {
    const { isInstalled } = await Share.isPackageInstalled(app.packageName);
    if (isInstalled) {
      return app;
    }
  }
  return null;
};

// The receiving app takes the file name from uri.
const shareFile = async ({ uri, mimeType }) => {
  await Share.open({ url: uri, type: mimeType, failOnCancel: false });
};

const shareToWhatsApp = async file => {
  // On iOS, shareSingle sends the file's path as a text message.
  const app = Platform.OS === 'android' ? await findWhatsAppApp() : null;
  if (!app) {
    await shareFile(file);
    return;
  }
  try {
    await Share.shareSingle({
      social: app.social,
      url: file.uri,
      type: file.mimeType,
    });
  } catch {
    // A disabled app counts as installed, but has no activity to start.
    await shareFile(file);
  }
};

export const fileSharer = { shareFile, shareToWhatsApp };
