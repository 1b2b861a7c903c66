import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../constants';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, IconCircle } from './Icon';
import { Column, Divider } from './Layout';
import { Touchable } from './Touchable';

/** children go below the subtitle. A pressable row with no `trailing` shows a chevron. */
export const ListRow = ({
  icon,
  iconTone,
  leading,
  title,
  subtitle,
  trailing,
  children,
  ...props
}) => {
  const Container = props.onPress ? Touchable : View;
  return (
    <Container style={styles.row} {...props}>
      {icon ? <IconCircle name={icon} tone={iconTone} /> : leading}
      <Column fill>
        <AppText variant="label">{title}</AppText>
        {subtitle ? (
          <AppText variant="caption" color={colors.textSecondary}>
            {subtitle}
          </AppText>
        ) : null}
        {children}
      </Column>
      {trailing ??
        (props.onPress && (
          <Icon name="chevron-right" size={20} color={colors.textSecondary} />
        ))}
    </Container>
  );
};

/** A card of rows with a divider between them. */
export const ListCard = ({ children }) => (
  <Card style={styles.card}>
    {Children.toArray(children).map((child, index) => (
      <Fragment key={child.key}>
        {index > 0 && <Divider />}
        {child}
      </Fragment>
    ))}
  </Card>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  card: { gap: 0, paddingVertical: 0 },
});
