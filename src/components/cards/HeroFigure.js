import { colors } from '../../constants';
import { AppText, Column } from '../common';

/** A secondary figure on a HeroCard. */
export const HeroFigure = ({ label, value }) => (
  <Column accessible>
    <AppText variant="caption" color={colors.textOnTeal}>
      {label}
    </AppText>
    <AppText weight="bold" color={colors.white}>
      {value}
    </AppText>
  </Column>
);
