export const URL_PREFIX = 'othernoon://';
export const WIDGET_LIST_URL = `${URL_PREFIX}settings/widgets`;
export const TIMER_URL = `${URL_PREFIX}timer`;
