/** The script that expo-widgets evaluates in JavaScriptCore before any layout. */
export const RUNTIME_SOURCE: string;
