import { dayOfInstant, formatDayAs } from './days';

// Instants carry the workshop's offset, so their text already is the workshop's wall clock.
// Reading it, and not the device's zone, shows the same time on every phone.

export function formatNumber(value: number): string {
  return String(Math.round(value)).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** `475 €`, `474.91 €`, `2,000 €` */
export function formatMoney(cents: number): string {
  const amount = Math.abs(cents);
  const fraction = amount % 100 === 0 ? '' : `.${String(amount % 100).padStart(2, '0')}`;
  return `${cents < 0 ? '−' : ''}${formatNumber(Math.floor(amount / 100))}${fraction} €`;
}

export function formatKm(km: number): string {
  return `${formatNumber(km)} km`;
}

/** `30 min`, `1.5 h`, `16 h` */
export function formatHours(hours: number): string {
  return hours > 0 && hours < 1 ? `${Math.round(hours * 60)} min` : `${Number(hours.toFixed(2))} h`;
}

/** `+62`, `−4`, `0` */
export function formatChange(value: number): string {
  if (value === 0) return '0';
  return `${value > 0 ? '+' : '−'}${formatNumber(Math.abs(value))}`;
}

/** `29 Mar 2027`, from a plain day or an instant. */
export function formatDate(dayOrInstant: string): string {
  return formatDayAs(dayOfInstant(dayOrInstant), 'D MMM YYYY');
}

/** `Mon 29 Mar`, from a plain day or an instant. */
export function formatWeekday(dayOrInstant: string): string {
  return formatDayAs(dayOfInstant(dayOrInstant), 'ddd D MMM');
}

/** `09:00` */
export function formatTime(instant: string): string {
  return instant.slice(11, 16);
}

/** `Mon 29 Mar, 09:00` */
export function formatMoment(instant: string): string {
  return `${formatWeekday(instant)}, ${formatTime(instant)}`;
}

/** Whether the device's clock reads another time than the workshop's at this instant. */
export function differsFromDeviceTime(instant: string): boolean {
  const moment = new Date(instant);
  const workshopOffsetMs = Date.parse(`${instant.slice(0, 19)}Z`) - moment.getTime();
  return Math.round(workshopOffsetMs / 60_000) !== -moment.getTimezoneOffset();
}
