import { useContext, useEffect } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants';
import { useImageUpload } from '../../features/catalogue/useImageUpload';
import { useIsOffline } from '../../hooks/useIsOffline';
import {
  AppText,
  Caption,
  Column,
  Icon,
  IconCircle,
  ProgressBar,
  RemoteImage,
  Row,
  Touchable,
} from '../common';
import { Field } from './Field';
import { UploadStatusContext } from './UploadStatusContext';

const TILE_SIZE = 90;

const ImageTile = ({ url, number, onRemove }) => {
  const { t } = useTranslation();
  return (
    <View style={styles.tile}>
      <RemoteImage url={url} isThumbnail style={StyleSheet.absoluteFill} />
      <Touchable
        aria-label={t('catalogue.images.remove', { number })}
        onPress={onRemove}
        style={styles.removeButton}
      >
        <IconCircle name="close" size={28} />
      </Touchable>
    </View>
  );
};

const UploadProgress = ({ number, count, fraction }) => {
  const { t } = useTranslation();
  return (
    <Column gap="xs">
      <Caption>
        {t('catalogue.images.uploading', {
          number,
          total: count,
          percent: Math.round(fraction * 100),
        })}
      </Caption>
      <ProgressBar fraction={fraction} />
    </Column>
  );
};

const ImageInput = ({ urls, maxCount, onAdd, onRemove }) => {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const setIsUploading = useContext(UploadStatusContext);
  const { pickImages, progress } = useImageUpload(onAdd);
  const isUploading = progress !== null;

  useEffect(() => {
    setIsUploading(isUploading);
  }, [isUploading, setIsUploading]);

  return (
    <Column gap="sm">
      <Row gap="sm" wrap>
        {urls.map((url, index) => (
          <ImageTile
            key={url}
            url={url}
            number={index + 1}
            onRemove={() => onRemove(url)}
          />
        ))}
        {urls.length < maxCount && (
          <Touchable
            disabled={isOffline || isUploading}
            onPress={() => pickImages(maxCount - urls.length)}
            style={styles.addButton}
          >
            <Icon name="image-plus" size={28} />
            <AppText variant="caption" color={colors.teal} align="center">
              {t('catalogue.images.add')}
            </AppText>
          </Touchable>
        )}
      </Row>
      {isUploading && <UploadProgress {...progress} />}
    </Column>
  );
};

/** The form value is one image URL, or null. */
export const ImageField = ({ name, ...fieldProps }) => {
  const { field, fieldState } = useController({ name });
  return (
    <Field error={fieldState.error} {...fieldProps}>
      <ImageInput
        urls={field.value ? [field.value] : []}
        maxCount={1}
        onAdd={field.onChange}
        onRemove={() => field.onChange(null)}
      />
    </Field>
  );
};

/** The form value is a list of at most maxCount image URLs. */
export const ImageListField = ({ name, maxCount, ...fieldProps }) => {
  const { field, fieldState } = useController({ name });
  const { getValues } = useFormContext();
  // Uploads finish in later renders, when this render's field.value is stale.
  const addImage = url => field.onChange([...getValues(name), url]);
  const removeImage = removedUrl =>
    field.onChange(field.value.filter(url => url !== removedUrl));

  return (
    <Field error={fieldState.error} {...fieldProps}>
      <ImageInput
        urls={field.value}
        maxCount={maxCount}
        onAdd={addImage}
        onRemove={removeImage}
      />
    </Field>
  );
};

const styles = StyleSheet.create({
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'flex-end',
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.border,
  },
  removeButton: { alignItems: 'flex-end', padding: spacing.xs },
  addButton: {
    minWidth: TILE_SIZE,
    minHeight: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.teal,
    borderRadius: radii.control,
    backgroundColor: colors.tealTint,
  },
});
