import { StyleSheet } from 'react-native';
import { colors } from '../../constants';
import { AppText } from './AppText';
import { Row } from './Layout';

export const DetailRow = ({ label, value, valueStyle }) => (
  <Row accessible spread wrap style={styles.row}>
    <AppText color={colors.textSecondary}>{label}</AppText>
    <AppText weight="bold" align="right" style={[styles.value, valueStyle]}>
      {value}
    </AppText>
  </Row>
);

const styles = StyleSheet.create({
  row: { rowGap: 0 },
  value: { flexGrow: 1 },
});
