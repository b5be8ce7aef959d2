import { useState, type ReactElement } from 'react';
import { Icon } from '@/components/controls/Icon';
import { Banner } from '@/components/layouts/Banner';
import { ButtonRow } from '@/components/layouts/ButtonRow';
import { FormFooter } from '@/components/layouts/FormPage';
import { ScrollBody } from '@/components/layouts/ScrollBody';
import { EmptyState } from '@/components/lists/EmptyState';
import { StorageFailure } from '@/components/lists/StorageFailure';
import { WidgetPreview } from '@/components/widgets/WidgetPreview';
import { SKY } from '@/constants/colors';
import { useSettings } from '@/contexts/settings';
import { Ticker } from '@/contexts/ticker';
import { useWidgetRecords } from '@/hooks/useWidgetRecords';
import type { WidgetKind } from '@/models/widget';
import { findFreeSlot, resolveWidget } from '@/models/widgetConfig';
import { SlotPicker } from './SlotPicker';

export interface SlotFormProps {
  kind: WidgetKind;
  /** The widget's current slot, or null for a newly placed widget. */
  storedSlot: number | null;
  onSave: (slot: number) => Promise<void>;
  onCancel: () => void;
}

export function SlotForm({
  kind,
  storedSlot,
  onSave,
  onCancel,
}: SlotFormProps): ReactElement | null {
  const { configs, presets } = useWidgetRecords();
  const longitudesDeg = useSettings((settings) => settings.longitudesDeg);
  const [pickedSlot, setPickedSlot] = useState<number | null>(null);
  const [saveStatus, setSaveStatus] = useState<'idle' | 'saving' | 'failed'>('idle');

  if (configs.failure !== null) {
    return (
      <ScrollBody>
        <StorageFailure message={configs.failure} onRetry={configs.retry} />
      </ScrollBody>
    );
  }
  if (configs.status !== 'ready') return null;

  const savedWidgets = configs.items
    .filter((config) => config.kind === kind)
    .map((config) => resolveWidget(config, presets, longitudesDeg));
  const freeSlot = findFreeSlot(kind, configs.items);
  // A newly placed widget is most likely for the configuration that was saved last.
  const defaultWidget = savedWidgets.find(({ slot }) => slot === storedSlot) ?? savedWidgets.at(-1);
  const selectedSlot = pickedSlot ?? defaultWidget?.slot ?? freeSlot;
  const selectedWidget = savedWidgets.find(({ slot }) => slot === selectedSlot);

  const saveButton = {
    testID: 'form-save',
    disabled: saveStatus === 'saving',
    onPress(): void {
      setSaveStatus('saving');
      onSave(selectedSlot).catch(() => setSaveStatus('failed'));
    },
  };
  const failureBanner = saveStatus === 'failed' && (
    <Banner tone="error" message="Your choice could not be saved. Try again." />
  );

  if (savedWidgets.length === 0) {
    return (
      <ScrollBody header={failureBanner}>
        <EmptyState
          picture={<Icon name="widgets-outline" size={72} color={SKY.sunlight} />}
          title={`No ${kind} widgets yet`}
          message="Add this one now, then tap it on your Home screen to choose what it shows."
          action={{ ...saveButton, label: 'Add widget', icon: 'plus' }}
        />
      </ScrollBody>
    );
  }

  return (
    <>
      <ScrollBody>
        <SlotPicker
          savedWidgets={savedWidgets}
          freeSlot={{ kind, slot: freeSlot }}
          selectedSlot={selectedSlot}
          onChange={setPickedSlot}
        />
        {selectedWidget && (
          <Ticker>
            <WidgetPreview widget={selectedWidget} />
          </Ticker>
        )}
      </ScrollBody>
      <FormFooter>
        {failureBanner}
        <ButtonRow
          buttons={[
            { label: 'Cancel', tone: 'outlined', onPress: onCancel },
            { ...saveButton, label: 'Save' },
          ]}
        />
      </FormFooter>
    </>
  );
}
