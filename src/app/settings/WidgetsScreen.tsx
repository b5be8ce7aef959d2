import type { ReactElement } from 'react';
import { Icon } from '@/components/controls/Icon';
import { Page } from '@/components/layouts/Page';
import { RecordList } from '@/components/lists/RecordList';
import { WidgetCard } from '@/components/widgets/WidgetCard';
import { SKY } from '@/constants/colors';
import { useSettings } from '@/contexts/settings';
import { useWidgetRecords } from '@/hooks/useWidgetRecords';
import { resolveWidget } from '@/models/widgetConfig';
import type { ScreenProps } from '../routes';

export function WidgetsScreen({ navigation }: ScreenProps<'Widgets'>): ReactElement {
  const { configs, presets } = useWidgetRecords();
  const longitudesDeg = useSettings((settings) => settings.longitudesDeg);

  return (
    <Page title="Widgets">
      <RecordList
        heading="Home Screen widgets"
        subtitle="Set one up here, then pick it on your Home Screen."
        records={configs}
        noun="widget"
        renderCard={(config) => (
          <WidgetCard
            widget={resolveWidget(config, presets, longitudesDeg)}
            onPress={() => navigation.navigate('WidgetEditor', { id: config.id })}
          />
        )}
        empty={{
          picture: <Icon name="widgets-outline" size={72} color={SKY.sunlight} />,
          title: 'No widgets yet',
          message: 'Keep a world’s dial, its orbit or a one-tap timer on your Home Screen.',
          addLabel: 'Create your first widget',
        }}
        onAdd={() => navigation.navigate('WidgetEditor')}
        addTestID="widget-add"
      />
    </Page>
  );
}
