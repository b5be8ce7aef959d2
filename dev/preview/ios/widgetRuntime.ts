import { RUNTIME_SOURCE } from './generated/runtime';

export type EvaluateLayout = <Result>(layout: string, props: object, environment: object) => Result;

/**
 * Makes the calls that expo-widgets' WidgetsJSRuntime.swift makes. The runtime overwrites globals
 * such as `Text`, so `evaluateScript` must run in its own JavaScript realm.
 */
export function createWidgetRuntime(evaluateScript: (source: string) => unknown): EvaluateLayout {
  evaluateScript(RUNTIME_SOURCE);
  const globalScope = evaluateScript('globalThis') as {
    __expoWidgetLayout: unknown;
    __expoWidgetRender<Result>(props: object, environment: object): Result;
  };
  const layoutCache = new Map<string, unknown>();

  return (layout, props, environment) => {
    if (!layoutCache.has(layout)) layoutCache.set(layout, evaluateScript(`(${layout})`));
    globalScope.__expoWidgetLayout = layoutCache.get(layout);
    return globalScope.__expoWidgetRender(props, environment);
  };
}
