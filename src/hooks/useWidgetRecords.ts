import { useServices } from '@/contexts/services';
import type { Preset } from '@/models/preset';
import type { WidgetConfig } from '@/models/widgetConfig';
import { useCollection, type Loaded } from './useCollection';

interface WidgetRecords {
  /** Not ready until the presets are: without them a timer widget would appear to have none. */
  configs: Loaded<WidgetConfig>;
  presets: readonly Preset[];
}

export function useWidgetRecords(): WidgetRecords {
  const services = useServices();
  const configs = useCollection(services.widgetConfigs);
  const presets = useCollection(services.presets);
  const retry = async (): Promise<void> => {
    await Promise.all([configs.retry(), presets.retry()]);
  };
  const state = presets.status === 'ready' ? configs : { ...presets, items: [] };
  return { configs: { ...state, retry }, presets: presets.items };
}
