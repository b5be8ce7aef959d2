import { createWidgetRuntime } from './widgetRuntime';

const iframe = document.createElement('iframe');
iframe.hidden = true;
document.body.append(iframe);
const iframeScope = iframe.contentWindow as Window & typeof globalThis;

export const evaluateLayout = createWidgetRuntime((source) => iframeScope.eval(source));

/** Stands for the app group's directory; `NodeImage` maps its files to Metro assets. */
export const IMAGE_DIRECTORY_URI = 'file:///widgets/';
