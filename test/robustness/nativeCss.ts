import { cssToReactNativeRuntimeOptions } from 'nativewind/dist/metro/common';
import postcss from 'postcss';
import { Platform } from 'react-native';
import tailwindcss from 'tailwindcss';

/** The options that metro.config.js gives to NativeWind's compiler. */
export const COMPILER_OPTIONS = { ...cssToReactNativeRuntimeOptions, inlineRem: 16 };

/** Runs Tailwind as Metro does for the current platform. */
export async function buildCss() {
  // NativeWind's preset reads this when it loads.
  process.env.NATIVEWIND_OS = Platform.OS;
  const config = require('../../tailwind.config');
  const source = '@tailwind base; @tailwind utilities;';
  const { css } = await postcss([tailwindcss(config)]).process(source, { from: undefined });
  return css;
}
