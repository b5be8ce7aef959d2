/** Metro asset modules by file name. */
export const PLANET_ASSETS: Record<string, number>;

/** Changes whenever the content of an image changes. */
export const PLANET_ASSETS_HASH: string;
