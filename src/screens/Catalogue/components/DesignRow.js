import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ListCard, ListRow } from '../../../components/common';
import { radii } from '../../../constants';
import { getToday } from '../../../utils/today';
import { ASPECT_RATIOS, summarizeDesign } from '../designDisplay';
import { DesignCover } from './DesignCover';

const STATUS_TONES = {
  scheduled: 'warning',
  current: 'success',
  expired: 'neutral',
};

const getOfferStatus = ({ isPublished, validFrom }) => {
  if (isPublished) {
    return 'current';
  }
  return validFrom > getToday() ? 'scheduled' : 'expired';
};

export const DesignRow = ({ design }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const offerStatus = design.kind === 'offer' && getOfferStatus(design);

  return (
    <ListCard>
      <ListRow
        leading={
          <DesignCover
            design={design}
            isThumbnail
            style={[styles.cover, { aspectRatio: ASPECT_RATIOS[design.kind] }]}
          />
        }
        title={design.title}
        subtitle={summarizeDesign(design, t)}
        badge={
          offerStatus && {
            tone: STATUS_TONES[offerStatus],
            label: t(`catalogue.offerStatus.${offerStatus}`),
          }
        }
        onPress={() => navigation.navigate('DesignEditor', { design })}
      />
    </ListCard>
  );
};

const styles = StyleSheet.create({
  cover: { width: 80, borderRadius: radii.control },
});
