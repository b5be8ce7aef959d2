// Metro resolves this module to its .ios or .android file, so each bundle has one widget library.
import type { Clock } from '@/services/clock';
import type { WidgetHost } from './widgetHost';

export function createWidgetHost(clock: Clock): WidgetHost;
