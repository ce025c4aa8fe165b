import type { ReactElement } from 'react';
import { Image, type ImageProps } from 'react-native';
import { getImageUri, type Drawing } from './offscreenImage';

interface DrawnImageProps extends Drawing {
  /** Defaults to the drawing's size. */
  style?: ImageProps['style'];
}

/** A decorative picture that Skia draws offscreen. */
export function DrawnImage({ style, ...drawing }: DrawnImageProps): ReactElement {
  return (
    <Image
      aria-hidden
      accessibilityIgnoresInvertColors
      source={{ uri: getImageUri(drawing) }}
      resizeMode="stretch"
      fadeDuration={0}
      style={style ?? { width: drawing.width, height: drawing.height }}
    />
  );
}
