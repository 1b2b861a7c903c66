import Svg, { Path } from 'react-native-svg';
import logo from '../../assets/images/logo.json';
import { colors } from '../../constants';

export const Logo = ({ size }) => (
  <Svg width={size} height={size} viewBox="0 0 64 64" aria-hidden>
    <Path
      d={logo.path}
      fill="none"
      stroke={colors.gold}
      strokeWidth={size < 48 ? 2.8 : 1.8}
      strokeLinejoin="round"
    />
  </Svg>
);
