import type { ReactElement } from 'react';
import { LiveTicker } from '@/contexts/screenTickers';
import { formatEarthLength, formatPlanetLength } from '@/format/session';
import { formatWidgetName } from '@/format/widget/names';
import { useWidgetEditor, type WidgetEditorInput } from '@/hooks/useWidgetEditor';
import { ActionButton } from '../controls/ActionButton';
import { FieldNote } from '../forms/FieldNote';
import { HourModeControl } from '../forms/HourModeControl';
import { PlanetPicker } from '../forms/PlanetPicker';
import { FormPage } from '../layouts/FormPage';
import { OutlinedGroup } from '../layouts/OutlinedGroup';
import { ConfirmDialog } from '../modals/ConfirmDialog';
import { DeleteButton } from '../modals/DeleteButton';
import { KindPicker } from './KindPicker';
import { PlacementSteps } from './PlacementSteps';
import { PresetPicker } from './PresetPicker';
import { WidgetPreview } from './WidgetPreview';

interface Props extends WidgetEditorInput {
  onCreatePreset: () => void;
}

export function WidgetForm({ onCreatePreset, ...input }: Props): ReactElement {
  const editor = useWidgetEditor(input);
  const { widget, errors, updateDraft, unconfirmedPlan } = editor;

  return (
    <>
      <FormPage
        title={editor.isNew ? 'New widget' : formatWidgetName(widget)}
        actions={
          !editor.isNew && (
            <DeleteButton
              noun="widget"
              message="If it is on your Home Screen, it will ask to be set up again."
              keyValue={{ value: formatWidgetName(widget) }}
              onDelete={editor.deleteConfig}
            />
          )
        }
        exit={editor.exit}
        onSave={editor.submitDraft}
        // On a small phone the field's own error can be scrolled out of view.
        preview={errors.preset && <FieldNote hint="Not saved: this widget needs a preset." />}
        secondColumn={
          <>
            {widget.kind === 'timer' ? (
              <OutlinedGroup legend="Preset">
                <FieldNote
                  error={errors.preset}
                  hint={input.presets.length === 0 ? 'You have no saved timers yet.' : undefined}
                />
                {input.presets.length === 0 ? (
                  <ActionButton
                    label="Create a timer"
                    icon="plus"
                    tone="outlined"
                    onPress={onCreatePreset}
                  />
                ) : (
                  <PresetPicker
                    presets={input.presets}
                    hourMode={widget.hourMode}
                    selectedId={widget.plan?.presetId ?? null}
                    onChange={(presetId) => updateDraft({ presetId })}
                  />
                )}
              </OutlinedGroup>
            ) : (
              <OutlinedGroup legend="Planet">
                <PlanetPicker
                  value={widget.planet}
                  onChange={(planet) => updateDraft({ planet })}
                />
                {widget.kind === 'dial' && (
                  <FieldNote hint="The dial follows the longitude you set for this world on the Clock." />
                )}
              </OutlinedGroup>
            )}
            {widget.kind !== 'orbit' && (
              <OutlinedGroup legend="Hour mode">
                <HourModeControl
                  value={widget.hourMode}
                  onChange={(hourMode) => updateDraft({ hourMode })}
                />
              </OutlinedGroup>
            )}
            <OutlinedGroup legend="After saving, put it on your Home Screen">
              <PlacementSteps widget={widget} />
            </OutlinedGroup>
          </>
        }
      >
        <LiveTicker>
          <WidgetPreview widget={widget} />
        </LiveTicker>
        <OutlinedGroup legend="Kind">
          <KindPicker value={widget.kind} onChange={editor.setKind} />
          <FieldNote error={errors.kind} />
        </OutlinedGroup>
      </FormPage>
      {unconfirmedPlan && (
        <ConfirmDialog
          title="Save a very long timer?"
          message="Its sessions run for more than 24 hours on Earth, and the widget will start them without asking."
          keyValue={{
            value: formatEarthLength(unconfirmedPlan),
            caption: formatPlanetLength(unconfirmedPlan),
          }}
          confirmLabel="Save anyway"
          onCancel={editor.dismissWarning}
          onConfirm={editor.saveConfig}
        />
      )}
    </>
  );
}
