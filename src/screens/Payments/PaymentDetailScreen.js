import {
  formatDate,
  formatDateTime,
  formatGrams,
} from '@ponthuli/domain/format.js';
import { formatRupees } from '@ponthuli/domain/money.js';
import { useTranslation } from 'react-i18next';
import { PaymentStatusBadge } from '../../components/cards/PaymentStatusBadge';
import {
  AppText,
  Avatar,
  Card,
  DetailRow,
  HeroCard,
  ListCard,
  ListRow,
  Notice,
  QueryScreen,
  Row,
} from '../../components/common';
import { colors } from '../../constants';
import {
  describeRecorder,
  listPaymentWarnings,
} from '../../features/payments/describePayment';
import { useGetPaymentQuery } from '../../features/payments/paymentsApi';
import { useCanVerify } from '../../features/payments/verificationHooks';
import { usePermissions } from '../../features/session/sessionHooks';
import { useLocale } from '../../hooks/useLocale';
import {
  BilledPaymentActions,
  PendingPaymentActions,
} from './components/PaymentActions';

const listDetails = (t, payment, locale) => {
  const { rateAtPayment, grams, verifiedAt } = payment;
  const details = [
    {
      label: t('payments.mode'),
      value: t(`terms.paymentMode.${payment.mode}`),
    },
    {
      label: t('payments.paidOn'),
      value: formatDate(payment.paymentDate, locale),
    },
    { label: t('payments.reference'), value: payment.reference },
    { label: t('payments.detail.orderId'), value: payment.orderId },
    {
      label: t('payments.detail.rate'),
      value: rateAtPayment && t('common.ratePerGram', { rate: rateAtPayment }),
    },
    {
      label: t('payments.detail.grams'),
      value: grams && formatGrams(grams, locale),
    },
    {
      label: t('payments.detail.recordedBy'),
      value: describeRecorder(t, payment),
    },
    {
      label: t('payments.detail.recordedAt'),
      value: formatDateTime(payment.createdAt, locale),
    },
    { label: t('payments.detail.verifiedBy'), value: payment.verifiedByName },
    {
      label: t('payments.detail.verifiedAt'),
      value: verifiedAt && formatDateTime(verifiedAt, locale),
    },
    { label: t('payments.detail.billNumber'), value: payment.bill?.number },
  ];
  return details.filter(detail => detail.value);
};

export const PaymentDetailScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const locale = useLocale();
  const isPermitted = usePermissions();
  const canVerify = useCanVerify();
  const query = useGetPaymentQuery(route.params.paymentId);

  const renderFooter = payment => {
    if (payment.bill) {
      return <BilledPaymentActions payment={payment} />;
    }
    if (payment.status !== 'pending' || !isPermitted('payment:verify')) {
      return null;
    }
    return canVerify(payment) ? (
      <PendingPaymentActions payment={payment} />
    ) : (
      <Notice message={t('errors.PERMISSION_DENIED_ownMembership')} />
    );
  };

  const renderPayment = payment => {
    const { holderName, schemeName, passbookNumber, membershipId } = payment;
    const reason = {
      rejected: payment.rejectReason,
      reversed: payment.reverseReason,
    }[payment.status];
    return (
      <>
        <HeroCard>
          <AppText color={colors.textOnTeal}>{t('payments.amount')}</AppText>
          <Row spread wrap>
            <AppText variant="hero" color={colors.white}>
              {formatRupees(payment.amount)}
            </AppText>
            <PaymentStatusBadge payment={payment} />
          </Row>
        </HeroCard>
        <ListCard>
          <ListRow
            leading={<Avatar name={holderName} />}
            title={holderName}
            subtitle={t('common.nameWithPassbook', {
              name: schemeName,
              passbookNumber,
            })}
            onPress={() =>
              navigation.navigate('Membership', { membershipId }, { pop: true })
            }
          />
        </ListCard>
        {reason && (
          <Notice
            tone="error"
            message={t('payments.detail.reason', { reason })}
          />
        )}
        {listPaymentWarnings(payment).map(name => (
          <Notice
            key={name}
            tone="warning"
            message={t(`payments.warnings.${name}.help`)}
          />
        ))}
        <Card>
          {listDetails(t, payment, locale).map(detail => (
            <DetailRow key={detail.label} {...detail} />
          ))}
        </Card>
      </>
    );
  };

  return (
    <QueryScreen
      query={query}
      title={t('payments.detail.title')}
      renderFooter={renderFooter}
    >
      {renderPayment}
    </QueryScreen>
  );
};
