import { StyleSheet } from 'react-native';
import {
  AppText,
  Avatar,
  Caption,
  Card,
  Column,
  DetailRow,
  Divider,
  Notice,
  Row,
} from '../../../components/common';
import { colors, radii, spacing } from '../../../constants';

/** content is the result of buildBillContent. */
export const BillCard = ({ content }) => {
  const { shop, cancellationNotice, details, figures, total, footnote } =
    content;
  return (
    <Card style={styles.card}>
      <Column gap="xs" style={styles.shop}>
        <Avatar name={shop.name} />
        <AppText variant="heading" align="center">
          {shop.name}
        </AppText>
        {shop.lines.map(line => (
          <Caption key={line} align="center">
            {line}
          </Caption>
        ))}
      </Column>
      <Divider />
      {cancellationNotice && (
        <Notice tone="error" icon="cancel" message={cancellationNotice} />
      )}
      <Column gap="sm">
        {details.map(detail => (
          <DetailRow key={detail.label} {...detail} />
        ))}
      </Column>
      <Row spread wrap style={styles.figures}>
        {figures.map(({ label, value }, index) => (
          <Column
            key={label}
            accessible
            style={index > 0 && styles.trailingFigure}
          >
            <AppText variant="caption" color={colors.goldText}>
              {label}
            </AppText>
            <AppText
              variant="figure"
              color={colors.goldText}
              style={cancellationNotice && styles.cancelled}
            >
              {value}
            </AppText>
          </Column>
        ))}
      </Row>
      <DetailRow
        {...total}
        valueStyle={cancellationNotice && styles.cancelled}
      />
      <Divider />
      <Caption align="center">{footnote}</Caption>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { borderTopWidth: 4, borderColor: colors.gold },
  shop: { alignItems: 'center' },
  figures: {
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.goldTint,
  },
  trailingFigure: { flexGrow: 1, alignItems: 'flex-end' },
  cancelled: { textDecorationLine: 'line-through' },
});
