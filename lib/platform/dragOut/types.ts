import type { View } from 'react-native';
import type { ExportedFile } from '../share/types';

/** Marks a drag that began in the app, so that letting go over the app imports nothing. */
export const OWN_DRAG = 'application/x-offline-scanner';

/** Lets a view be dragged out as a file, and returns how to stop. Null where nothing can be dragged out of an app. */
export type DragOut = ((view: View, file: ExportedFile) => () => void) | null;
