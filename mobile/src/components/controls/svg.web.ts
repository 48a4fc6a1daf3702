/** The browser's own elements, which keeps react-native-svg's web layer out of launch. */
export const Svg = 'svg';
export const Path = 'path';
