import { OWN_DRAG, type DragOut } from './types';

export const dragOut: DragOut = (view, { name, mimeType, bytes }) => {
  const element = view as unknown as HTMLElement;
  const file = new File([bytes], name, { type: mimeType });
  const address = URL.createObjectURL(file);
  element.draggable = true;
  element.ondragstart = ({ dataTransfer }) => {
    // The first is for the system's file manager, the second for other pages.
    dataTransfer?.setData('DownloadURL', `${mimeType}:${name}:${address}`);
    dataTransfer?.items.add(file);
    dataTransfer?.setData(OWN_DRAG, '');
  };
  return () => {
    element.draggable = false;
    element.ondragstart = null;
    URL.revokeObjectURL(address);
  };
};
