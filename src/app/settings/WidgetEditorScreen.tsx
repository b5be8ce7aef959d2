import type { ReactElement } from 'react';
import { Page } from '@/components/layouts/Page';
import { StorageFailure } from '@/components/lists/StorageFailure';
import { WidgetForm } from '@/components/widgets/WidgetForm';
import { useWidgetRecords } from '@/hooks/useWidgetRecords';
import type { ScreenProps } from '../routes';

export function WidgetEditorScreen({
  navigation,
  route,
}: ScreenProps<'WidgetEditor'>): ReactElement {
  const { configs, presets } = useWidgetRecords();

  if (configs.status !== 'ready') {
    return (
      <Page title="Widget">
        {configs.failure !== null && (
          <StorageFailure message={configs.failure} onRetry={configs.retry} />
        )}
      </Page>
    );
  }
  return (
    <WidgetForm
      key={route.params?.id}
      configId={route.params?.id}
      configs={configs.items}
      presets={presets}
      onCreatePreset={() => navigation.navigate('WidgetPreset')}
    />
  );
}
