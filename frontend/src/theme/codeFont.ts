import { Platform, type TextStyle } from 'react-native';

export const CODE_FONT: TextStyle = { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }) };
