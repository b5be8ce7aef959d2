import { SEC_PER_HOUR, SEC_PER_MINUTE } from '@/astronomy/units';

export function splitSeconds(wholeSec: number): {
  hours: number;
  minutes: number;
  seconds: number;
} {
  return {
    hours: Math.floor(wholeSec / SEC_PER_HOUR),
    minutes: Math.floor((wholeSec % SEC_PER_HOUR) / SEC_PER_MINUTE),
    seconds: wholeSec % SEC_PER_MINUTE,
  };
}

export function twoDigits(value: number): string {
  return String(value).padStart(2, '0');
}
