import { onWrite } from '../storage/database';

const PARTS = ['documents', 'pages', 'page_texts', 'markups'];

/** Hears every write that may change what some document's export would hold. */
export const onDocumentChange = (listener: () => void) =>
  onWrite((tables) => PARTS.some((part) => tables.has(part)) && listener());
