import { shopCodeSchema } from '@ponthuli/domain/schemas/shops.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Caption,
  Card,
  ListCard,
  ListRow,
  Notice,
  Screen,
} from '../../components/common';
import { FormScreen, TextField } from '../../components/forms';
import {
  useAddShopToHomeMutation,
  useLazyGetShopByCodeQuery,
} from '../../features/shops/shopsApi';
import { useApiForm } from '../../hooks/useApiForm';
import { ShopScanner } from './components/ShopScanner';

const PrivacyNote = () => {
  const { t } = useTranslation();
  return <Caption align="center">{t('shops.add.privacy')}</Caption>;
};

export const AddShopScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const [isScanning, setIsScanning] = useState(
    route.params?.isScanning ?? false,
  );
  const [isCameraUnavailable, setIsCameraUnavailable] = useState(false);
  const [getShopByCode] = useLazyGetShopByCodeQuery();
  const [addShopToHome] = useAddShopToHomeMutation();

  const form = useApiForm({
    schema: shopCodeSchema,
    defaultValues: { code: '' },
    errorFields: { SHOP_NOT_FOUND: 'code' },
    onSubmit: async ({ code }) => {
      const shop = await getShopByCode(code).unwrap();
      await addShopToHome(shop.id).unwrap();
      navigation.replace('Shop', { shopId: shop.id });
    },
  });

  const startScanning = () => {
    setIsCameraUnavailable(false);
    setIsScanning(true);
  };

  const handleCameraUnavailable = () => {
    setIsCameraUnavailable(true);
    setIsScanning(false);
  };

  const submitScannedCode = code => {
    setIsScanning(false);
    form.setValue('code', code);
    form.submitForm();
  };

  if (isScanning) {
    return (
      <Screen
        title={t('savings.addShop')}
        footer={
          <Button
            variant="outline"
            icon="keyboard-outline"
            label={t('shops.add.typeCode')}
            onPress={() => setIsScanning(false)}
          />
        }
      >
        <ShopScanner
          onCode={submitScannedCode}
          onUnavailable={handleCameraUnavailable}
        />
        <PrivacyNote />
      </Screen>
    );
  }
  return (
    <FormScreen
      form={form}
      title={t('savings.addShop')}
      submitLabel={t('shops.add.submit')}
    >
      {isCameraUnavailable && (
        <Notice
          tone="warning"
          icon="camera-off-outline"
          message={t('shops.add.cameraUnavailable')}
        />
      )}
      <Card>
        <TextField
          name="code"
          label={t('shops.code.label')}
          hint={t('shops.add.codeHint')}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="go"
          onSubmitEditing={() => form.submitForm()}
        />
      </Card>
      <ListCard>
        <ListRow
          icon="qrcode-scan"
          title={t('shops.add.scan')}
          subtitle={t('shops.add.scanHint')}
          onPress={startScanning}
        />
      </ListCard>
      <PrivacyNote />
    </FormScreen>
  );
};
