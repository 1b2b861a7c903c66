import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Touchable } from '../../../components/common';
import { colors, radii, shadows } from '../../../constants';
import { useSetFavouriteMutation } from '../../../features/catalogue/catalogueApi';
import { useIsOffline } from '../../../hooks/useIsOffline';

export const FavouriteButton = ({
  design: { id, title, isFavourite },
  size = 36,
  style,
}) => {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [setFavourite] = useSetFavouriteMutation();
  return (
    <Touchable
      aria-label={t(
        isFavourite
          ? 'catalogue.favourites.remove'
          : 'catalogue.favourites.add',
        { title },
      )}
      disabled={isOffline}
      onPress={() => setFavourite({ designId: id, isFavourite: !isFavourite })}
      style={[styles.centered, style]}
    >
      <View
        style={[styles.centered, styles.circle, { width: size, height: size }]}
      >
        <Icon
          name={isFavourite ? 'heart' : 'heart-outline'}
          size={Math.round(size * 0.58)}
          color={isFavourite ? colors.error : colors.teal}
        />
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  circle: {
    borderRadius: radii.pill,
    backgroundColor: colors.white,
    boxShadow: shadows.card,
  },
});
