import { i18n } from '.';

const formats = new Map<string, Intl.DateTimeFormat>();

/** A day in the app's language, such as "6 Jan 2027". */
export function formatDay(time: number | Date) {
  const { language } = i18n;
  const format = formats.get(language) ?? new Intl.DateTimeFormat(language, { dateStyle: 'medium' });
  formats.set(language, format);
  return format.format(time);
}
