/** The app and the widget buttons schedule under one id, so each replaces the other's alert. */
export const IOS_ALERT_ID = 'session-complete';
