import type { DesktopInput } from './types';

const never = () => () => {};

/** React Native reports neither; everything that they do has a control or a gesture. */
export const desktopInput: DesktopInput = { onKey: never, onWheel: never };
