import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Button,
  Caption,
  Icon,
  ListCard,
  ListRow,
  SectionHeading,
  Touchable,
} from '../../../components/common';
import { colors, radii, spacing } from '../../../constants';
import { useShareWorkbook } from '../../../features/importExport/useShareWorkbook';
import { useAction } from '../../../hooks/useAction';
import { useIsOffline } from '../../../hooks/useIsOffline';

export const ImportIntro = ({ onPickFile }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const shareWorkbook = useShareWorkbook();
  const [shareTemplate, isSharing] = useAction(() =>
    shareWorkbook({
      url: '/imports/template',
      fileName: 'ponthuli-template.xlsx',
    }),
  );

  return (
    <>
      <Touchable
        disabled={isOffline}
        onPress={onPickFile}
        style={styles.filePicker}
      >
        <Icon name="file-upload-outline" size={44} />
        <AppText variant="heading" color={colors.teal} align="center">
          {t('imports.introTitle')}
        </AppText>
        <AppText align="center">{t('imports.introHelp')}</AppText>
        <Caption align="center">{t('imports.limits')}</Caption>
      </Touchable>
      <SectionHeading>{t('imports.beforeYouStart')}</SectionHeading>
      <ListCard>
        <ListRow
          icon="piggy-bank-outline"
          title={t('imports.schemesTitle')}
          subtitle={t('imports.schemesHelp')}
          onPress={() => navigation.navigate('Schemes')}
        />
        <ListRow
          icon="table-check"
          title={t('imports.requiredTitle')}
          subtitle={t('imports.requiredHelp')}
        />
      </ListCard>
      <Button
        variant="outline"
        icon="file-excel-outline"
        label={t('imports.shareTemplate')}
        requiresNetwork
        isLoading={isSharing}
        onPress={shareTemplate}
      />
    </>
  );
};

const styles = StyleSheet.create({
  filePicker: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xl,
    paddingHorizontal: spacing.lg,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.tealLight,
    borderRadius: radii.hero,
    backgroundColor: colors.tealTint,
  },
});
