export const MS_PER_SEC = 1000;
export const SEC_PER_MINUTE = 60;
export const SEC_PER_HOUR = 3600;
export const SEC_PER_DAY = 86_400;
export const MS_PER_MINUTE = 60_000;
export const MS_PER_HOUR = 3_600_000;
export const MS_PER_DAY = 86_400_000;
export const DAYS_PER_YEAR = 365.25;
export const DAYS_PER_CENTURY = 36_525;
export const DEG_PER_HOUR = 15;
export const RAD_PER_DEG = Math.PI / 180;

/** IAU 2012 Resolution B2. */
export const KM_PER_AU = 149_597_870.7;
/** Exact, by the SI definition of the metre. */
export const LIGHT_KM_PER_SEC = 299_792.458;
