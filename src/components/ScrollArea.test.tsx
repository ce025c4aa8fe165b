import { act, render, screen } from '@testing-library/react-native';
import { ScrollArea } from './ScrollArea';

const VIEWPORT_HEIGHT = 500;

test.each([
  [500, 0, []],
  [508, 0, []],
  [800, 0, ['bottom-divider']],
  [800, 150, ['top-divider', 'bottom-divider']],
  [800, 300, ['top-divider']],
])('content of height %i at offset %i has the dividers %j', async (height, offset, expected) => {
  await render(<ScrollArea />);
  const [scrollView] = screen.container.queryAll(({ type }) => type === 'RCTScrollView');

  await act(() => {
    scrollView.props.onLayout({ nativeEvent: { layout: { height: VIEWPORT_HEIGHT } } });
    scrollView.props.onContentSizeChange(390, height);
    scrollView.props.onScroll({ nativeEvent: { contentOffset: { y: offset } } });
  });

  expect(screen.queryAllByTestId(/divider/).map(({ props }) => props.testID)).toEqual(expected);
});
