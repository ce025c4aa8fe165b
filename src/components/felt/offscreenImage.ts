import {
  ImageFormat,
  PaintStyle,
  Skia,
  type SkCanvas,
  type SkImage,
  type SkPaint,
  type SkShader,
} from '@shopify/react-native-skia';
import { PixelRatio } from 'react-native';
import type { Size } from '../useMeasuredSize';

const MAX_CACHE_SIZE = 32;
const JPEG_QUALITY = 92;

const imageUris = new Map<string, string>();

export interface Drawing extends Size {
  /** Identifies the picture; equal names and sizes share one image. */
  name: string;
  /** An opaque picture is encoded as JPEG, which is far quicker for a noisy texture. */
  isOpaque?: boolean;
  draw: (canvas: SkCanvas) => void;
}

export function createPaint(fill: string | SkShader): SkPaint {
  const paint = Skia.Paint();
  paint.setAntiAlias(true);
  if (typeof fill === 'string') {
    paint.setColor(Skia.Color(fill));
  } else {
    paint.setShader(fill);
  }
  return paint;
}

export function createStroke(color: string, strokeWidth: number): SkPaint {
  const paint = createPaint(color);
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(strokeWidth);
  return paint;
}

export function drawImage({ width, height }: Size, draw: Drawing['draw']): SkImage {
  const surface = Skia.Surface.Make(Math.ceil(width), Math.ceil(height));
  if (!surface) {
    throw new Error(`Cannot create a Skia surface: width=${width}, height=${height}`);
  }
  draw(surface.getCanvas());
  surface.flush();
  const image = surface.makeImageSnapshot();
  surface.dispose();
  return image;
}

function encodeDrawing({ width, height, isOpaque, draw }: Drawing): string {
  const scale = PixelRatio.get();
  const image = drawImage({ width: width * scale, height: height * scale }, (canvas) => {
    canvas.scale(scale, scale);
    draw(canvas);
  });
  const uri = isOpaque
    ? `data:image/jpeg;base64,${image.encodeToBase64(ImageFormat.JPEG, JPEG_QUALITY)}`
    : `data:image/png;base64,${image.encodeToBase64(ImageFormat.PNG)}`;
  image.dispose();
  return uri;
}

/** Draws once per name and size. Cards share the image, because a live canvas for each is heavy. */
export function getImageUri(drawing: Drawing): string {
  const key = `${drawing.name} ${drawing.width}x${drawing.height}`;
  const uri = imageUris.get(key) ?? encodeDrawing(drawing);
  // Insertion order is recency order, so the first key is the least recently used.
  imageUris.delete(key);
  imageUris.set(key, uri);
  const [oldestKey] = imageUris.keys();
  if (imageUris.size > MAX_CACHE_SIZE && oldestKey) {
    imageUris.delete(oldestKey);
  }
  return uri;
}
