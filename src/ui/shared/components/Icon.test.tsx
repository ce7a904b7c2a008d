import { Dimensions } from 'react-native';
import { render, screen } from '@testing-library/react-native';
import Svg from 'react-native-svg';
import { mdiClose } from '../generated/icons';
import { Icon } from './Icon';

function getRenderedSize(fontScale, props) {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
  render(<Icon path={mdiClose} {...props} />);
  return screen.UNSAFE_getByType(Svg).props.width;
}

test.each([
  { size: 16, fontScale: 0.8, expectedSize: 16 },
  { size: 16, fontScale: 1.25, expectedSize: 20 },
  { size: 16, fontScale: 2, expectedSize: 24 },
  { size: 24, fontScale: 2, expectedSize: 30 },
  { size: 40, fontScale: 2, expectedSize: 40 },
])(
  'an icon of $size is drawn at $expectedSize with a font scale of $fontScale',
  ({ size, fontScale, expectedSize }) => {
    expect(getRenderedSize(fontScale, { size })).toBe(expectedSize);
  },
);

test('an icon with a fixed size ignores the font scale', () => {
  expect(getRenderedSize(2, { size: 16, hasFixedSize: true })).toBe(16);
});
