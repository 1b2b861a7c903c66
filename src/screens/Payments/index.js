import { PaymentDetailScreen } from './PaymentDetailScreen';
import { PaymentListScreen } from './PaymentListScreen';
import { RecordPaymentScreen } from './RecordPaymentScreen';
import { UnverifiedPaymentScreen } from './UnverifiedPaymentScreen';

export const paymentScreens = {
  PaymentDetail: PaymentDetailScreen,
  PaymentList: PaymentListScreen,
  RecordPayment: RecordPaymentScreen,
  UnverifiedPayment: UnverifiedPaymentScreen,
};
