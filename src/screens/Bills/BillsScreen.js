import { buildStatementContent } from '@ponthuli/domain/documents/statementContent.js';
import { renderStatementHtml } from '@ponthuli/domain/documents/statementHtml.js';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Button,
  Column,
  EmptyState,
  ListCard,
  ListRow,
  QueryScreen,
} from '../../components/common';
import { colors } from '../../constants';
import { useDocumentSharing } from '../../features/bills/useDocumentSharing';
import { useGetMembershipQuery } from '../../features/savings/savingsApi';
import { useAction } from '../../hooks/useAction';
import { useLocale } from '../../hooks/useLocale';

const BillRow = ({ payment: { amount, paymentDate, bill }, onPress }) => {
  const { t } = useTranslation();
  const isCancelled = bill.cancelledAt !== null;
  return (
    <ListRow
      icon={isCancelled ? 'cancel' : 'receipt-text-outline'}
      iconTone={isCancelled ? 'error' : 'gold'}
      title={t('bills.amountOnDate', { amount, date: paymentDate })}
      subtitle={bill.number}
      badge={isCancelled && { tone: 'error', label: t('bills.cancelled') }}
      onPress={onPress}
    />
  );
};

export const BillsScreen = ({ navigation, route }) => {
  const { membershipId } = route.params;
  const { t } = useTranslation();
  const locale = useLocale();
  const query = useGetMembershipQuery(membershipId);
  const { sharePdf } = useDocumentSharing();

  const [shareStatement, isSharing] = useAction(membership =>
    sharePdf(
      renderStatementHtml(
        buildStatementContent(membership, locale, query.fulfilledTimeStamp),
      ),
      `${membership.shop.code}-statement-${membership.passbookNumber}`,
    ),
  );

  const renderBills = ({
    payments,
    schemeName,
    holderName,
    passbookNumber,
  }) => {
    const billedPayments = payments.filter(payment => payment.bill);
    if (billedPayments.length === 0) {
      return (
        <EmptyState
          icon="receipt-text-outline"
          title={t('bills.empty')}
          message={t('bills.emptyHelp')}
          action={{
            variant: 'outline',
            label: t('pay.backToPassbook'),
            onPress: navigation.goBack,
          }}
        />
      );
    }
    return (
      <>
        <Column>
          <AppText variant="heading">{schemeName}</AppText>
          <AppText color={colors.textSecondary}>
            {t('common.nameWithPassbook', { name: holderName, passbookNumber })}
          </AppText>
        </Column>
        <ListCard>
          {billedPayments.map(payment => (
            <BillRow
              key={payment.id}
              payment={payment}
              onPress={() =>
                navigation.navigate('Bill', {
                  membershipId,
                  paymentId: payment.id,
                })
              }
            />
          ))}
        </ListCard>
      </>
    );
  };

  return (
    <QueryScreen
      query={query}
      title={t('bills.title')}
      renderFooter={membership => (
        <Button
          icon="file-pdf-box"
          label={t('bills.shareStatement')}
          isLoading={isSharing}
          onPress={() => shareStatement(membership)}
        />
      )}
    >
      {renderBills}
    </QueryScreen>
  );
};
