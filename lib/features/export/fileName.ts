/** File systems allow 255 bytes, and a page number, a copy number and an extension may follow. */
const MOST_BYTES = 180;
const FALLBACK = 'Document';

/** Separators, what Windows forbids, and what an address would read as an escape or a fragment. */
const FORBIDDEN = /[\\/:*?"<>|%#]/g;
/** Controls, lone surrogates, and the marks that reverse a name to disguise its extension. */
const UNSEEN = /[\p{Cc}\p{Cs}\u200E\u200F\u202A-\u202E\u2066-\u2069\uFEFF]/gu;
const WINDOWS_DEVICE = /^(con|prn|aux|nul|com[\d¹²³]|lpt[\d¹²³]) *(\.|$)/i;

const trimmed = (text: string) => text.replace(/^[\s.-]+|[\s.]+$/g, '');

function shortened(text: string) {
  let bytes = 0;
  const bytesOf = (character: string) => encodeURIComponent(character).replace(/%../g, '.').length;
  return [...text].filter((character) => (bytes += bytesOf(character)) <= MOST_BYTES).join('');
}

/** A name that every system accepts, as close to the title as it can be. `ending` is added as it is, as in `.pdf`. */
export function safeFileName(title: string, ending: string) {
  const plain = title.normalize('NFC').replace(UNSEEN, ' ').replace(FORBIDDEN, '-').replace(/\s+/g, ' ');
  const bare = plain.toLowerCase().endsWith(ending) ? plain.slice(0, plain.length - ending.length) : plain;
  const stem = trimmed(shortened(trimmed(bare))) || FALLBACK;
  return `${WINDOWS_DEVICE.test(stem) ? '_' : ''}${stem}${ending}`;
}
