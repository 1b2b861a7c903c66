import { DESIGN_KINDS } from '@ponthuli/domain/schemas/designs.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  PagedList,
  Screen,
  SegmentedControl,
} from '../../components/common';
import { useGetDesignsInfiniteQuery } from '../../features/catalogue/catalogueApi';
import { useStaffRole } from '../../features/session/sessionHooks';
import { DesignRow } from './components/DesignRow';
import { KIND_ICONS } from './designDisplay';

const renderRow = ({ item }) => <DesignRow design={item} />;

export const CatalogueEditorScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { shopId } = useStaffRole();
  const [kind, setKind] = useState('arrival');
  const query = useGetDesignsInfiniteQuery({
    shopId,
    kind,
    includeUnpublished: true,
  });
  const isEmpty = query.currentData?.pages[0].items.length === 0;

  const addAction = {
    icon: 'plus',
    label: t(`catalogue.${kind}.add`),
    requiresNetwork: true,
    onPress: () => navigation.navigate('DesignEditor', { design: { kind } }),
  };
  const kindOptions = DESIGN_KINDS.map(value => ({
    value,
    label: t(`catalogue.${value}.tab`),
  }));

  return (
    <Screen
      title={t('settings.menu.CatalogueEditor')}
      query={query}
      isScrollable={false}
      footer={!isEmpty && <Button {...addAction} />}
    >
      <PagedList
        query={query}
        renderItem={renderRow}
        header={
          <SegmentedControl
            options={kindOptions}
            value={kind}
            onChange={setKind}
          />
        }
        emptyState={{
          icon: KIND_ICONS[kind],
          title: t(`catalogue.${kind}.empty`),
          message: t(`catalogue.${kind}.editorHelp`),
          action: addAction,
        }}
      />
    </Screen>
  );
};
