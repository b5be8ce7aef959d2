/** Each module of ../entries, bundled into a JavaScript expression for its default export. */
export const LAYOUTS: Record<'widget' | 'liveActivity' | 'sessionReducer' | 'timeline', string>;
