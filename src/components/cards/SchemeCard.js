import { useTranslation } from 'react-i18next';
import { colors } from '../../constants';
import {
  describeProjection,
  describeTerms,
  SCHEME_TYPE_ICONS,
} from '../../features/schemes/describeScheme';
import {
  AppText,
  Badge,
  Caption,
  Card,
  Chevron,
  Column,
  Decoration,
  IconCircle,
  Notice,
  Row,
} from '../common';

export const SchemeCard = ({ scheme, onPress }) => {
  const { t } = useTranslation();
  const isArchived = scheme.status === 'archived';
  return (
    <Card onPress={onPress}>
      <Row>
        <Decoration>
          <IconCircle
            name={SCHEME_TYPE_ICONS[scheme.type]}
            tone={isArchived ? 'neutral' : 'gold'}
            size={44}
          />
        </Decoration>
        <Column fill>
          <AppText variant="heading">{scheme.name}</AppText>
          <Caption>{t(`terms.schemeType.${scheme.type}`)}</Caption>
        </Column>
        <Chevron />
      </Row>
      <Row spread wrap>
        <AppText
          variant="heading"
          color={isArchived ? colors.textSecondary : colors.teal}
        >
          {describeTerms(t, scheme)}
        </AppText>
        {isArchived && <Badge label={t('schemes.archivedBadge')} />}
      </Row>
      {!isArchived && (
        <Notice
          tone="gold"
          icon="gift-outline"
          message={describeProjection(t, scheme)}
        />
      )}
    </Card>
  );
};
