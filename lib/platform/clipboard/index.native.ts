import { Clipboard } from 'react-native';
import type { CopyText } from './types';

export const copyText = (async (text) => Clipboard.setString(text)) satisfies CopyText;
