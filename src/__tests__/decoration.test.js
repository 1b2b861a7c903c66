import { render, screen } from '@testing-library/react-native';
import { Dimensions, Text } from 'react-native';
import { Decoration } from '../components/common/Decoration';

test.each([
  [1, 1],
  [2, 0],
])(
  'at 320 dp and font scale %i, %i decorations render',
  (fontScale, expectedCount) => {
    Dimensions.set({
      window: { width: 320, height: 640, scale: 2, fontScale },
    });

    render(
      <Decoration>
        <Text>icon</Text>
      </Decoration>,
    );

    expect(screen.queryAllByText('icon')).toHaveLength(expectedCount);
  },
);
