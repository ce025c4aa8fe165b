import { act, renderHook } from '@testing-library/react-native';
import { colors } from '../theme/tokens';
import { useScrollDividers } from './useScrollDividers';

const VIEWPORT_HEIGHT = 500;

test.each([
  [500, 0, 'transparent', 'transparent'],
  [800, 0, 'transparent', colors.border],
  [800, 150, colors.border, colors.border],
  [800, 300, colors.border, 'transparent'],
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
      borderTopColor: topColor,
      borderBottomColor: bottomColor,
    });
  },
);
