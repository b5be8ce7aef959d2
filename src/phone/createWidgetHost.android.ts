export { createWidgetHost } from './android/createWidgetHost';
