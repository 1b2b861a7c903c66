import { CheckoutScreen } from './CheckoutScreen';
import { PaymentResultScreen } from './PaymentResultScreen';

export const payScreens = {
  Checkout: CheckoutScreen,
  PaymentResult: PaymentResultScreen,
};
