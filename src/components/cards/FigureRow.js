import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants';
import { AppText, Caption, Column, Row, Touchable } from '../common';

/** A list row with figures, its children, that move below the title if both do not fit. */
export const FigureRow = ({ title, subtitle, children, ...props }) => {
  const Container = props.onPress ? Touchable : View;
  return (
    <Container accessible style={styles.container} {...props}>
      <Row wrap style={styles.row}>
        <Column style={styles.labels}>
          <AppText variant="label">{title}</AppText>
          <Caption>{subtitle}</Caption>
        </Column>
        <Row style={styles.figures}>{children}</Row>
      </Row>
    </Container>
  );
};

const styles = StyleSheet.create({
  container: { paddingVertical: spacing.md },
  row: { rowGap: 0 },
  labels: { maxWidth: '100%' },
  figures: { flexGrow: 1, justifyContent: 'flex-end' },
});
