import type { CopyText } from './types';

export const copyText = ((text) => navigator.clipboard.writeText(text)) satisfies CopyText;
