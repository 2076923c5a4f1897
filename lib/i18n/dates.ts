import { i18n } from '.';

const formats = new Map<string, Intl.DateTimeFormat>();

/** The app's language, with the device's region where the device speaks it too: en-GB puts the day first. */
export function displayLocale() {
  const device = new Intl.DateTimeFormat().resolvedOptions().locale;
  return device.startsWith(i18n.language.slice(0, 2)) ? device : i18n.language;
}

/** A day in the app's language, such as "6 Jan 2027". */
export function formatDay(time: number | Date) {
  const format = formats.get(i18n.language) ?? new Intl.DateTimeFormat(displayLocale(), { dateStyle: 'medium' });
  formats.set(i18n.language, format);
  return format.format(time);
}
