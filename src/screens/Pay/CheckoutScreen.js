import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, QueryScreen } from '../../components/common';
import { useAdapters } from '../../context/AdaptersContext';
import { getPaymentOutcome } from '../../features/pay/paymentOutcome';
import { usePolledPayment } from '../../features/pay/usePolledPayment';

const CheckoutPage = ({ checkoutUrl }) => {
  const { t } = useTranslation();
  const { CheckoutView, httpClient } = useAdapters();
  const [hasLoadError, setHasLoadError] = useState(false);

  if (hasLoadError) {
    return (
      <EmptyState
        icon="wifi-off"
        title={t('pay.checkout.loadFailed')}
        message={t('pay.checkout.loadFailedHelp')}
        action={{
          label: t('common.retry'),
          requiresNetwork: true,
          onPress: () => setHasLoadError(false),
        }}
      />
    );
  }
  return (
    <CheckoutView
      url={httpClient.getUri({ url: checkoutUrl })}
      onLoadError={() => setHasLoadError(true)}
    />
  );
};

/** Shows the gateway's page. Only the server's status ends it, never the page's redirect. */
export const CheckoutScreen = ({ navigation, route: { params } }) => {
  const { t } = useTranslation();
  const query = usePolledPayment(params);
  const payment = query.currentData;
  const hasEnded =
    payment !== undefined && getPaymentOutcome(payment) !== 'awaitingGateway';

  useEffect(() => {
    if (hasEnded) {
      navigation.replace('PaymentResult', params);
    }
  }, [hasEnded, navigation, params]);

  return (
    <QueryScreen
      query={query}
      title={t('pay.checkout.title')}
      isScrollable={!payment}
      renderFooter={() => (
        <Button
          variant="outline"
          label={t('pay.checkout.checkStatus')}
          onPress={() => navigation.replace('PaymentResult', params)}
        />
      )}
    >
      {({ checkoutUrl }) =>
        !hasEnded && <CheckoutPage checkoutUrl={checkoutUrl} />
      }
    </QueryScreen>
  );
};
