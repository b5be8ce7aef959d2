// Checks the JavaScript against the installed Swift sources, which skip unknown names silently.
import { readFileSync } from 'node:fs';
import { MAX_WIDGETS_PER_KIND } from '@/constants/limits';
import iosWidgetOptions from '../../plugins/iosWidgetOptions';
import { iosState } from '../standIns/expoWidgets';
import { createIphone } from './iphone';
import { listNodes } from './viewQueries';

function findNames(filePath: string, pattern: RegExp) {
  return [...readFileSync(`node_modules/${filePath}`, 'utf8').matchAll(pattern)].map(
    ([, name]) => name,
  );
}

/** The nodes of every widget family and Live Activity region in every session state. */
async function renderAllNodes() {
  const iphone = await createIphone();
  await iphone.saveWidgets();
  const roots = [];
  const stateChanges = [
    () => undefined,
    () => iphone.tapButton('Start'),
    () => iphone.tapButton('Pause'),
    () => iphone.tapButton('Resume'),
    () => iphone.device.advance(1_800_000),
  ];
  for (const changeState of stateChanges) {
    changeState();
    if (iosState.activities.length > 0) roots.push(...Object.values(iphone.renderActivity()));
    for (const { displayName, ios } of iosWidgetOptions.widgets) {
      for (const family of ios.supportedFamilies) {
        roots.push(iphone.renderWidget(`${displayName} 1`, family));
        roots.push(iphone.renderWidget(`${displayName} 2`, family));
      }
    }
  }
  return roots.flatMap(listNodes);
}

function listModifierTypes(nodes) {
  return [
    ...new Set(nodes.flatMap((node) => node.props.modifiers ?? []).map(({ $type }) => $type)),
  ];
}

test('expo-widgets renders every view type that the layouts use', async () => {
  const supportedTypes = findNames('expo-widgets/ios/Widgets/DynamicView.swift', /case "(\w+)"/g);
  const usedTypes = [...new Set((await renderAllNodes()).map(({ type }) => type))];
  expect(supportedTypes).toEqual(expect.arrayContaining(usedTypes));
});

test('every modifier that the layouts use is registered in Swift', async () => {
  const registeredTypes = [
    '@expo/ui/ios/Modifiers/ViewModifierRegistry.swift',
    'expo-widgets/ios/Widgets/WidgetModifiers.swift',
  ].flatMap((filePath) => findNames(filePath, /(?:register\(|case )"(\w+)"/g));
  // ImageView applies this one itself.
  const supportedTypes = [...registeredTypes, 'widgetAccentedRenderingMode'];
  expect(supportedTypes).toEqual(expect.arrayContaining(listModifierTypes(await renderAllNodes())));
});

test('Text has only modifiers that are safe to apply twice', async () => {
  const textNodes = (await renderAllNodes()).filter(({ type }) => type === 'TextView');
  expect(listModifierTypes(textNodes).sort()).toEqual([
    'font',
    'foregroundStyle',
    'lineLimit',
    'minimumScaleFactor',
    'monospacedDigit',
    'multilineTextAlignment',
  ]);
});

test('the app registers the hidden layouts that the patch evaluates', async () => {
  await (await createIphone()).saveWidgets();
  const names = findNames('expo-widgets/ios/Widgets/SharedState.swift', /HiddenLayout\("(\w+)"/g);
  expect(names.filter((name) => iosState.layouts.has(name))).toEqual([
    'WidgetTimeline',
    'SessionReducer',
  ]);
});

test.each(iosWidgetOptions.widgets)(
  '$name offers every slot that the editor can fill',
  ({ ios }) => {
    expect(ios.configuration.parameters.slot.values).toHaveLength(MAX_WIDGETS_PER_KIND);
  },
);
