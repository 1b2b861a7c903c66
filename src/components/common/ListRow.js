import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants';
import { AppText, Caption } from './AppText';
import { Badge } from './Badge';
import { Card } from './Card';
import { Decoration } from './Decoration';
import { Chevron, Icon, IconCircle } from './Icon';
import { Column, Divider, Row } from './Layout';
import { Touchable } from './Touchable';

/**
 * badge holds the props of a Badge. It and children go below the subtitle. A pressable row with
 * no `trailing` shows a chevron.
 */
export const ListRow = ({
  icon,
  iconTone,
  leading,
  title,
  subtitle,
  badge,
  trailing,
  children,
  ...props
}) => {
  const Container = props.onPress ? Touchable : View;
  return (
    <Container style={styles.row} {...props}>
      {icon ? (
        <Decoration>
          <IconCircle name={icon} tone={iconTone} />
        </Decoration>
      ) : (
        leading
      )}
      <Column fill>
        <AppText variant="label">{title}</AppText>
        {subtitle ? <Caption>{subtitle}</Caption> : null}
        {badge && (
          <Row style={styles.badge}>
            <Badge {...badge} />
          </Row>
        )}
        {children}
      </Column>
      {trailing ?? (props.onPress && <Chevron />)}
    </Container>
  );
};

export const RadioRow = ({ isChecked, ...props }) => (
  <ListRow
    role="radio"
    aria-checked={isChecked}
    trailing={<Icon name={isChecked ? 'radiobox-marked' : 'radiobox-blank'} />}
    {...props}
  />
);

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
  badge: { marginTop: spacing.xs },
  card: { gap: 0, paddingVertical: 0 },
});
