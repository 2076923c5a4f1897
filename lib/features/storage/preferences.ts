import { create } from 'zustand';
import { read, write } from './database';
import { preferences } from './tables';

const useValues = create<Record<string, unknown>>(() => ({}));

export async function loadPreferences() {
  const rows = await read((db) => db.select().from(preferences));
  useValues.setState(Object.fromEntries(rows.map(({ key, value }) => [key, JSON.parse(value)])), true);
}

/** A small value that belongs to this device. It is in memory from launch, so reading it never waits. */
export function definePreference<T>(key: string, fallback: T) {
  const select = (values: Record<string, unknown>) => (key in values ? (values[key] as T) : fallback);
  return {
    get: () => select(useValues.getState()),
    useValue: () => useValues(select),
    async set(next: T) {
      const value = JSON.stringify(next);
      await write((db) =>
        db.insert(preferences).values({ key, value }).onConflictDoUpdate({ target: preferences.key, set: { value } }),
      );
      useValues.setState({ [key]: next });
    },
    onChange: (listener: (value: T) => void) =>
      useValues.subscribe((now, before) => select(now) !== select(before) && listener(select(now))),
  };
}
