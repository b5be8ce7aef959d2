export { createWidgetHost } from './ios/createWidgetHost';
