import { AccessibilityInfo } from 'react-native';
import { showMessage } from 'react-native-flash-message';
import { colors, getFontStyle } from '../constants';
import { i18n } from '../locales';

/** Translates an API error. details.context selects a variant of the code's message. */
export const translateError = error =>
  i18n.t([`errors.${error.code}`, 'errors.INTERNAL_ERROR'], {
    ...error.details,
  });

const showFlashMessage = (message, backgroundColor) => {
  showMessage({
    message,
    backgroundColor,
    titleStyle: getFontStyle(message, 'label'),
  });
  AccessibilityInfo.announceForAccessibility(message);
};

export const showSuccess = message => showFlashMessage(message, colors.success);

export const showError = error =>
  showFlashMessage(translateError(error), colors.error);
