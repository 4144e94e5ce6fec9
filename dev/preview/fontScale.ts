import { Dimensions } from 'react-native';

/** A browser always reports a font scale of 1. This reports `fontScale`, so the stacked layouts can be seen. */
export function reportFontScale(fontScale: number): void {
  const getDimensions = Dimensions.get.bind(Dimensions);
  Dimensions.get = (name) => ({ ...getDimensions(name), fontScale });
}
