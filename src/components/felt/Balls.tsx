import type { ReactElement } from 'react';
import type { TableType } from '../../domain/table';
import { drawRack, drawTypeBall } from './drawBalls';
import { DrawnImage } from './DrawnImage';

interface TypeBallProps {
  type: TableType;
  diameter?: number;
}

export function TypeBall({ type, diameter = 13 }: TypeBallProps): ReactElement {
  return (
    <DrawnImage
      name={`ball-${type}`}
      width={diameter}
      height={diameter}
      draw={(canvas) => drawTypeBall(canvas, diameter, type)}
    />
  );
}

export function Rack({ type, width }: { type: TableType; width: number }): ReactElement {
  const size = { width, height: Math.round(width * 0.76) };
  return (
    <DrawnImage {...size} name={`rack-${type}`} draw={(canvas) => drawRack(canvas, size, type)} />
  );
}
