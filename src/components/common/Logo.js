import Svg, { Path } from 'react-native-svg';
import { colors } from '../../constants';

const OUTLINE = 'M32 4C25 14 12 26 12 40a20 20 0 0 0 40 0C52 26 39 14 32 4Z';
const FACETS = 'M32 4 23 40l9 20 9-20ZM12 40h40';

export const Logo = ({ size }) => (
  <Svg width={size} height={size} viewBox="0 0 64 64" aria-hidden>
    <Path
      d={`${OUTLINE}${FACETS}`}
      fill="none"
      stroke={colors.gold}
      strokeWidth={size < 48 ? 2.8 : 1.8}
      strokeLinejoin="round"
    />
  </Svg>
);
