/** iCloud lists a file that is not downloaded as `.name.icloud`. */
export const withoutPlaceholder = (name: string) => name.replace(/^\.(.+)\.icloud$/, '$1');

const comparable = (name: string) => withoutPlaceholder(name).normalize('NFC').toLowerCase();

/** The name, with a number if a folder holds it already in any spelling that a file system takes for the same. */
export function freeName(name: string, inFolder: string[]) {
  const taken = new Set(inFolder.map(comparable));
  let free = name;
  for (let copy = 2; taken.has(comparable(free)); copy++) free = name.replace(/(\.\w+)?$/, ` (${copy})$1`);
  return free;
}
