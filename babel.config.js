module.exports = {
  presets: ['module:@react-native/babel-preset', 'nativewind/babel'],
  // The React Native preset leaves zod's `export * as` syntax untransformed.
  plugins: ['@babel/plugin-transform-export-namespace-from'],
};
