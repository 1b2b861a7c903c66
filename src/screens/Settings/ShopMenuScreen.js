import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ListCard,
  ListRow,
  Screen,
  SectionHeading,
} from '../../components/common';
import { RoleSwitcherSheet } from '../../components/modals/RoleSwitcherSheet';
import {
  usePermissions,
  useStaffRole,
} from '../../features/session/sessionHooks';

const MENU_SECTIONS = {
  books: [
    { route: 'Reports', icon: 'chart-bar', permission: 'report:read' },
    { route: 'Liability', icon: 'scale-balance', permission: 'liability:read' },
    { route: 'AuditLog', icon: 'history', permission: 'audit:read' },
    {
      route: 'Import',
      icon: 'file-import-outline',
      permission: 'import:write',
    },
    { route: 'Export', icon: 'file-excel-outline', permission: 'export:read' },
  ],
  customers: [
    { route: 'GoldRateEditor', icon: 'gold', permission: 'goldRate:write' },
    {
      route: 'Schemes',
      icon: 'piggy-bank-outline',
      permission: 'scheme:write',
    },
    { route: 'CatalogueEditor', icon: 'necklace', permission: 'design:write' },
    {
      route: 'Broadcast',
      icon: 'bullhorn-outline',
      permission: 'broadcast:send',
    },
    { route: 'ShopCode', icon: 'qrcode' },
  ],
  setup: [
    { route: 'Staff', icon: 'account-tie-outline', permission: 'staff:read' },
    {
      route: 'ShopSettings',
      icon: 'store-cog-outline',
      permission: 'shop:write',
    },
    { route: 'MyShops', icon: 'store-outline' },
    { route: 'Settings', icon: 'cog-outline' },
  ],
};

export const ShopMenuScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { shopName } = useStaffRole();
  const isPermitted = usePermissions();
  const [isRoleSwitcherOpen, setIsRoleSwitcherOpen] = useState(false);

  return (
    <Screen title={shopName} onTitlePress={() => setIsRoleSwitcherOpen(true)}>
      {Object.entries(MENU_SECTIONS).map(([section, items]) => (
        <Fragment key={section}>
          <SectionHeading>
            {t(`settings.menuSections.${section}`)}
          </SectionHeading>
          <ListCard>
            {items
              .filter(
                ({ permission }) => !permission || isPermitted(permission),
              )
              .map(({ route, icon }) => (
                <ListRow
                  key={route}
                  icon={icon}
                  title={t(`settings.menu.${route}`)}
                  onPress={() => navigation.navigate(route)}
                />
              ))}
          </ListCard>
        </Fragment>
      ))}
      {isRoleSwitcherOpen && (
        <RoleSwitcherSheet onClose={() => setIsRoleSwitcherOpen(false)} />
      )}
    </Screen>
  );
};
