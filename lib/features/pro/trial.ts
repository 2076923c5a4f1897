import { i18n } from '@/lib/i18n';
import type { ExportedFile } from '@/lib/platform/share/types';
import { definePreference } from '../storage/preferences';

export const REMINDER_DAYS = 3;
const DAY_MS = 86_400_000;

/** How many days were left when the reminder was last dismissed. It returns the next day. */
export const reminderDismissedAt = definePreference<number | null>('trialReminderDismissedAt', null);

/** The days that a trial has left, once it is time to say so. A part of a day counts as one. */
export function daysToRemindOf(trialEndsAt: number, now = Date.now()) {
  const days = Math.ceil((trialEndsAt - now) / DAY_MS);
  return days >= 1 && days <= REMINDER_DAYS ? days : null;
}

const calendarTime = (time: number) => new Date(time).toISOString().replace(/[-:]|\.\d+/g, '');

/** An iCalendar event at the trial's end, with an alarm three days before. */
export function trialCalendarFile(trialEndsAt: number): ExportedFile {
  const title = i18n.t('pro.reminderTitle').replace(/[\\;,]/g, '\\$&');
  const lines = [
    ...['BEGIN:VCALENDAR', 'VERSION:2.0', 'PRODID:-//Offline Scanner//Trial//EN', 'BEGIN:VEVENT'],
    `UID:offline-scanner-trial-${trialEndsAt}`,
    `DTSTAMP:${calendarTime(Date.now())}`,
    `DTSTART:${calendarTime(trialEndsAt)}`,
    `SUMMARY:${title}`,
    ...['BEGIN:VALARM', 'ACTION:DISPLAY', `DESCRIPTION:${title}`, `TRIGGER:-P${REMINDER_DAYS}D`, 'END:VALARM'],
    ...['END:VEVENT', 'END:VCALENDAR', ''],
  ];
  return { name: 'pro-trial.ics', mimeType: 'text/calendar', bytes: new TextEncoder().encode(lines.join('\r\n')) };
}
