import { hasConflictOfInterest } from '@ponthuli/domain/permissions.js';
import { FUNDED_STATUSES } from '@ponthuli/domain/schedule.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, IconButton, ListRow } from '../../../components/common';
import { Sheet } from '../../../components/modals/Sheet';
import {
  usePermissions,
  useStaffRole,
} from '../../../features/session/sessionHooks';

const MENU_ITEMS = [
  {
    route: 'CloseMembership',
    icon: 'ring',
    permission: 'membership:write',
    statuses: FUNDED_STATUSES,
  },
  {
    route: 'EditMembership',
    icon: 'pencil-outline',
    permission: 'membership:write',
    statuses: FUNDED_STATUSES,
  },
  {
    route: 'OpeningBalance',
    icon: 'book-edit-outline',
    permission: 'membership:write',
    statuses: FUNDED_STATUSES,
  },
  {
    route: 'TransferMembership',
    icon: 'account-switch-outline',
    permission: 'membership:write',
    statuses: FUNDED_STATUSES,
  },
  {
    route: 'ReopenMembership',
    icon: 'lock-open-outline',
    permission: 'membership:reopen',
    statuses: ['closed'],
  },
];

export const MembershipMenu = ({ membership }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPermitted = usePermissions();
  const [isOpen, setIsOpen] = useState(false);
  const {
    id: membershipId,
    customerId,
    customerPhone,
    passbookNumber,
    status,
  } = membership;
  const isOwnMembership = hasConflictOfInterest(useStaffRole(), customerId);
  const items = MENU_ITEMS.filter(
    item =>
      !isOwnMembership &&
      isPermitted(item.permission) &&
      item.statuses.includes(status),
  );

  const openScreen = (route, params) => {
    setIsOpen(false);
    navigation.navigate(route, params);
  };

  if (items.length === 0 && !customerPhone) {
    return null;
  }
  return (
    <>
      <IconButton
        icon="dots-vertical"
        variant="header"
        label={t('closing.menu')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('closing.menu')} onClose={() => setIsOpen(false)}>
          <Column>
            {customerPhone && (
              <ListRow
                icon="account-outline"
                title={t('closing.openCustomer')}
                onPress={() => openScreen('Customer', { customerId })}
              />
            )}
            {items.map(({ route, icon }) => (
              <ListRow
                key={route}
                icon={icon}
                title={t(`closing.titles.${route}`)}
                onPress={() =>
                  openScreen(route, {
                    membershipId,
                    customerId,
                    passbookNumber,
                  })
                }
              />
            ))}
          </Column>
        </Sheet>
      )}
    </>
  );
};
