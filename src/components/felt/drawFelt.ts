import {
  BlendMode,
  FilterMode,
  MipmapMode,
  Skia,
  TileMode,
  type SkCanvas,
  type SkImage,
} from '@shopify/react-native-skia';
import { colors } from '../../theme/tokens';
import type { Size } from '../useMeasuredSize';
import { createPaint, createStroke, drawImage } from './offscreenImage';

export const CLOTH_COLORS = {
  free: { center: colors.feltFreeCenter, edge: colors.feltFreeEdge },
  inUse: { center: colors.feltInUseCenter, edge: colors.feltInUseEdge },
} as const;

export type FeltVariant = keyof typeof CLOTH_COLORS;

export const RAIL_WIDTH = 6;
const NOISE_TILE_SIZE = 96;

let noiseTile: SkImage | undefined;

function getNoiseTile(): SkImage {
  noiseTile ??= drawImage({ width: NOISE_TILE_SIZE, height: NOISE_TILE_SIZE }, (canvas) => {
    const noise = Skia.Shader.MakeFractalNoise(0.7, 0.7, 2, 0, NOISE_TILE_SIZE, NOISE_TILE_SIZE);
    canvas.drawPaint(createPaint(noise));
  });
  return noiseTile;
}

function drawRail(canvas: SkCanvas, { height }: Size): void {
  const gradient = Skia.Shader.MakeLinearGradient(
    Skia.Point(0, 0),
    Skia.Point(0, height),
    [colors.railTop, colors.railBottom].map((color) => Skia.Color(color)),
    null,
    TileMode.Clamp,
  );
  canvas.drawPaint(createPaint(gradient));
}

function drawCloth(canvas: SkCanvas, { width, height }: Size, variant: FeltVariant): void {
  const { center, edge } = CLOTH_COLORS[variant];
  const cloth = Skia.XYWHRect(
    RAIL_WIDTH,
    RAIL_WIDTH,
    width - 2 * RAIL_WIDTH,
    height - 2 * RAIL_WIDTH,
  );
  const gradient = Skia.Shader.MakeRadialGradient(
    Skia.Point(width / 2, height * 0.45),
    Math.hypot(width, height) / 2,
    [center, edge].map((color) => Skia.Color(color)),
    null,
    TileMode.Clamp,
  );
  canvas.drawRect(cloth, createPaint(gradient));

  const noisePaint = createPaint(
    getNoiseTile().makeShaderOptions(
      TileMode.Repeat,
      TileMode.Repeat,
      FilterMode.Nearest,
      MipmapMode.None,
      Skia.Matrix().scale(0.5, 0.5),
    ),
  );
  noisePaint.setBlendMode(BlendMode.Overlay);
  noisePaint.setAlphaf(0.35);
  canvas.drawRect(cloth, noisePaint);

  const cushion = Skia.XYWHRect(
    RAIL_WIDTH + 1.5,
    RAIL_WIDTH + 1.5,
    cloth.width - 3,
    cloth.height - 3,
  );
  canvas.drawRect(cushion, createStroke(colors.feltShadow, 3));
}

function drawPockets(canvas: SkCanvas, { width, height }: Size): void {
  const cornerInset = RAIL_WIDTH + 2.5;
  const centers = [
    [cornerInset, cornerInset],
    [width / 2, RAIL_WIDTH + 0.5],
    [width - cornerInset, cornerInset],
    [cornerInset, height - cornerInset],
    [width / 2, height - RAIL_WIDTH - 0.5],
    [width - cornerInset, height - cornerInset],
  ] as const;
  for (const [x, y] of centers) {
    canvas.drawCircle(x, y, RAIL_WIDTH - 0.5, createPaint(colors.scoreboard));
    canvas.drawCircle(x, y, RAIL_WIDTH - 0.5, createStroke(colors.accent, 1));
  }
}

export function drawFelt(canvas: SkCanvas, size: Size, variant: FeltVariant): void {
  drawRail(canvas, size);
  drawCloth(canvas, size, variant);
  drawPockets(canvas, size);
}
