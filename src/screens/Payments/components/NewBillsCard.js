import { formatRupees } from '@ponthuli/domain/money.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, ListCard, ListRow } from '../../../components/common';
import { Sheet } from '../../../components/modals/Sheet';

/** Opens the bills of the payments that the user has just verified. */
export const NewBillsCard = ({ payments }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  if (payments.length === 0) {
    return null;
  }
  const title = t('payments.queue.shareBills', { count: payments.length });

  const openBill = ({ id, membershipId }) => {
    setIsSheetOpen(false);
    navigation.navigate('Bill', { membershipId, paymentId: id });
  };

  return (
    <>
      <ListCard>
        <ListRow
          icon="receipt-text-check-outline"
          iconTone="success"
          title={title}
          onPress={() =>
            payments.length === 1 ? openBill(payments[0]) : setIsSheetOpen(true)
          }
        />
      </ListCard>
      {isSheetOpen && (
        <Sheet title={title} onClose={() => setIsSheetOpen(false)}>
          <Column>
            {payments.map(payment => (
              <ListRow
                key={payment.id}
                icon="receipt-text-outline"
                title={payment.holderName}
                subtitle={`${formatRupees(payment.amount)} · ${payment.bill.number}`}
                onPress={() => openBill(payment)}
              />
            ))}
          </Column>
        </Sheet>
      )}
    </>
  );
};
