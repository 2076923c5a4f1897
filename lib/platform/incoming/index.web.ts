import { OWN_DRAG } from '../dragOut/types';
import type { Incoming, IncomingFile } from './types';

const incomingFile = (file: File): IncomingFile => ({
  name: file.name,
  size: file.size,
  isPdf: file.type === 'application/pdf' || /\.pdf$/i.test(file.name),
  read: async () => new Uint8Array(await file.arrayBuffer()),
});

export const incoming: Incoming = {
  listen({ onFiles, onHover }) {
    const listening = new AbortController();
    function on(type: 'dragover' | 'dragleave' | 'drop', handle: (event: DragEvent) => void) {
      function hear(event: DragEvent) {
        if (!event.dataTransfer?.types.includes('Files')) return;
        // Left alone, the browser would show the file in place of the app.
        event.preventDefault();
        if (!event.dataTransfer.types.includes(OWN_DRAG)) handle(event);
      }
      window.addEventListener(type, hear, listening);
    }
    on('dragover', () => onHover(true));
    on('dragleave', ({ relatedTarget }) => onHover(relatedTarget !== null));
    on('drop', ({ dataTransfer }) => {
      onHover(false);
      onFiles(Promise.resolve([...dataTransfer!.files].map(incomingFile)));
    });
    return () => listening.abort();
  },
  claim: () => false,
};
