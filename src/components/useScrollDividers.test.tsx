import { act, renderHook } from '@testing-library/react-native';
import { colors } from '../theme/tokens';
import { useScrollDividers } from './useScrollDividers';

const VIEWPORT_HEIGHT = 500;

test.each([
  [500, 0, 'background', 'background'],
  [800, 0, 'background', 'border'],
  [800, 150, 'border', 'border'],
  [800, 300, 'border', 'background'],
])(
  'content of height %i at offset %i has the top colour %s and the bottom colour %s',
  async (contentHeight, offset, topColor, bottomColor) => {
    const { result } = await renderHook(useScrollDividers);

    await act(() => {
      result.current.onLayout({ nativeEvent: { layout: { height: VIEWPORT_HEIGHT } } });
      result.current.onContentSizeChange(390, contentHeight);
      result.current.onScroll({ nativeEvent: { contentOffset: { y: offset } } });
    });

    expect(result.current.style).toMatchObject({
      borderTopColor: colors[topColor],
      borderBottomColor: colors[bottomColor],
    });
  },
);
