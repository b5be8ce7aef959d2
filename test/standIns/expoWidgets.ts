// A stand-in for the native half of expo-widgets, including the Swift in patches/. It is a port of
// that Swift, so it tests the JavaScript on both sides of it and not the Swift itself.
import { createContext, runInContext } from 'node:vm';
import { createWidgetRuntime } from '../../dev/preview/ios/widgetRuntime';

const SHARED_KEYS = ['snapshot', 'appSession', 'intentSession', 'imageDirectoryUri'];

// Like JavaScriptCore's, this context has only the ECMAScript globals.
const vmContext = createContext();
const evaluateLayout = createWidgetRuntime((source) => runInContext(source, vmContext));

function createState() {
  return {
    layouts: new Map(),
    timelines: new Map(),
    reloadedWidgetNames: new Set(),
    activities: [],
    /** False when Live Activities are disabled or the app is in the background. */
    canAppStartActivity: true,
    interactionListeners: [],
  };
}

export const iosState = createState();

export function resetIosState() {
  Object.assign(iosState, createState());
}

function requestActivity(name, propsJson, url, staleAtMs) {
  const activity = {
    name,
    propsJson,
    url,
    staleAtMs,
    async update(nextPropsJson, nextStaleAtMs) {
      Object.assign(activity, { propsJson: nextPropsJson, staleAtMs: nextStaleAtMs });
    },
    async end() {
      iosState.activities = iosState.activities.filter((other) => other !== activity);
    },
  };
  iosState.activities = [...iosState.activities, activity];
  return activity;
}

export const nativeModule = {
  widgetsDirectory: 'file:///group/ExpoWidgets/',
  addListener: (_eventName, listener) => iosState.interactionListeners.push(listener),
  Widget: function Widget(name, layout) {
    iosState.layouts.set(name, layout);
    return {
      reload: () => iosState.reloadedWidgetNames.add(name),
      updateTimeline: (entries) => iosState.timelines.set(name, entries),
      getTimeline: () => iosState.timelines.get(name) ?? [],
    };
  },
  LiveActivityFactory: function LiveActivityFactory(name, layout) {
    iosState.layouts.set(name, layout);
    return {
      getInstances: () => iosState.activities.filter((activity) => activity.name === name),
      start(propsJson, url, staleAtMs) {
        if (!iosState.canAppStartActivity) throw new Error('Failed to start live activity');
        return requestActivity(name, propsJson, url, staleAtMs);
      },
    };
  },
};

function readSharedValues() {
  return Object.fromEntries(
    SHARED_KEYS.map((key) => [key, iosState.timelines.get(key)?.[0].props.value]),
  );
}

export function evaluateStoredLayout(name, environment, props = readSharedValues()) {
  return evaluateLayout(iosState.layouts.get(name), props, environment);
}

function applyActivity(request) {
  const { activities } = iosState;
  if (request && !request.isNewSession && activities.length > 0) {
    for (const activity of activities) void activity.update(request.propsJson, request.staleAtMs);
    return;
  }
  if (request) requestActivity(request.name, request.propsJson, request.url, request.staleAtMs);
  for (const activity of activities) void activity.end();
}

/** `LiveActivityUserInteraction.perform`. */
export function performButtonIntent({ clock, notifier }, target) {
  const environment = { timestamp: clock(), input: target };
  const { intentSession, alertId, alert, activity } = evaluateStoredLayout(
    'SessionReducer',
    environment,
  );
  if (intentSession) {
    iosState.timelines.set('intentSession', [
      { timestamp: clock(), props: { value: intentSession } },
    ]);
    if (alert)
      void notifier.schedule(alertId, clock() + alert.delaySec * 1000, alert.title, alert.body);
    else void notifier.cancel(alertId);
    applyActivity(activity);
  }
  for (const listener of iosState.interactionListeners) listener({ target });
}
