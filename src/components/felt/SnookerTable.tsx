import type { ReactElement } from 'react';
import { View } from 'react-native';
import { drawSnookerLayout } from './drawBalls';
import { DrawnImage } from './DrawnImage';
import { Felt } from './Felt';

/** A table set up for the break, as an illustration. */
export function SnookerTable({ width }: { width: number }): ReactElement {
  const size = { width, height: Math.round(width * 0.53) };
  return (
    <View style={size}>
      <Felt variant="free">
        <DrawnImage
          {...size}
          name="snooker-layout"
          draw={(canvas) => drawSnookerLayout(canvas, size)}
        />
      </Felt>
    </View>
  );
}
