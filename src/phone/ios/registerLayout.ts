// expo-widgets types a layout as a function, which its Babel plugin replaces with source text.
// These layouts are already source text, hence the casts.
import {
  createLiveActivity,
  createWidget,
  type LiveActivityFactory,
  type Widget,
} from 'expo-widgets';

export function registerWidget<Props extends object>(name: string, layout: string): Widget<Props> {
  return createWidget<Props>(name, layout as never);
}

export function registerLiveActivity<Props extends object>(
  name: string,
  layout: string,
): LiveActivityFactory<Props> {
  return createLiveActivity<Props>(name, layout as never);
}
