import { nanoid } from 'nanoid/non-secure';
import { useMemo, useState } from 'react';
import { shallow } from 'zustand/vanilla/shallow';
import { useNotify } from '@/contexts/notices';
import { useServices } from '@/contexts/services';
import { useSettings } from '@/contexts/settings';
import type { Preset } from '@/models/preset';
import { isLongSession, type SessionPlan } from '@/models/session';
import type { ResolvedWidget, WidgetKind } from '@/models/widget';
import { findFreeSlot, resolveWidget, type WidgetConfig } from '@/models/widgetConfig';
import { getWidgetLimitError } from '@/services/widgetConfigs';
import { useFormExit, type FormExit } from './useFormExit';

export interface WidgetEditorInput {
  /** Undefined, or an id that is not in `configs`, creates a configuration. */
  configId: string | undefined;
  configs: readonly WidgetConfig[];
  presets: readonly Preset[];
}

export interface WidgetEditor {
  isNew: boolean;
  widget: ResolvedWidget;
  setKind: (kind: WidgetKind) => void;
  updateDraft: (fields: Partial<Pick<WidgetConfig, 'planet' | 'hourMode' | 'presetId'>>) => void;
  errors: { kind?: string; preset?: string };
  exit: FormExit;
  /** Validates the draft, then saves it unless `unconfirmedPlan` must be confirmed first. */
  submitDraft: () => void;
  /** A session over 24 hours. A widget cannot show that warning, so the editor does. */
  unconfirmedPlan: SessionPlan | null;
  dismissWarning: () => void;
  saveConfig: () => void;
  deleteConfig: () => void;
}

export function useWidgetEditor({ configId, configs, presets }: WidgetEditorInput): WidgetEditor {
  const { widgetConfigs, sessionRunner } = useServices();
  const notify = useNotify();
  const settings = useSettings((state) => state);
  const [initialConfig] = useState<WidgetConfig>(
    () =>
      configs.find(({ id }) => id === configId) ?? {
        id: nanoid(),
        kind: 'dial',
        slot: findFreeSlot('dial', configs),
        planet: settings.selectedPlanet,
        hourMode: settings.hourMode,
        presetId: null,
      },
  );
  const [draft, setDraft] = useState(initialConfig);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [unconfirmedPlan, setUnconfirmedPlan] = useState<SessionPlan | null>(null);
  const exit = useFormExit(!shallow(draft, initialConfig));
  const isNew = initialConfig.id !== configId;
  const defaultPresetId = isNew && presets.length === 1 ? presets[0]!.id : null;
  const selectedPresetId = draft.presetId ?? defaultPresetId;
  const widget = useMemo(
    () => resolveWidget({ ...draft, presetId: selectedPresetId }, presets, settings.longitudesDeg),
    [draft, selectedPresetId, presets, settings.longitudesDeg],
  );
  const limitError = getWidgetLimitError(draft) ?? undefined;
  const isPresetMissing = widget.kind === 'timer' && !widget.plan;

  function setKind(kind: WidgetKind): void {
    const slot = kind === initialConfig.kind ? initialConfig.slot : findFreeSlot(kind, configs);
    setDraft({ ...draft, kind, slot });
  }

  async function requestAlertPermission(): Promise<void> {
    if ((await sessionRunner.askPermission()) === 'denied') {
      notify('Notifications are off, so this widget’s sessions will end without an alert.');
    }
  }

  function saveConfig(): void {
    setUnconfirmedPlan(null);
    void exit.leaveAfter(async () => {
      const presetId = widget.plan?.presetId ?? null;
      await widgetConfigs.save({ ...draft, planet: widget.planet, presetId });
      // The Start button runs with the app closed, where no permission prompt can appear.
      if (widget.plan) void requestAlertPermission();
    }, 'The widget could not be saved.');
  }

  function submitDraft(): void {
    setIsSubmitted(true);
    if (limitError || isPresetMissing) return;
    if (widget.plan && isLongSession(widget.plan)) setUnconfirmedPlan(widget.plan);
    else saveConfig();
  }

  return {
    isNew,
    widget,
    setKind,
    updateDraft: (fields) => setDraft({ ...draft, ...fields }),
    errors: {
      kind: limitError,
      preset:
        isSubmitted && isPresetMissing ? 'Choose the timer that this widget starts.' : undefined,
    },
    exit,
    submitDraft,
    unconfirmedPlan,
    dismissWarning: () => setUnconfirmedPlan(null),
    saveConfig,
    deleteConfig: () =>
      void exit.leaveAfter(
        () => widgetConfigs.remove(draft.id),
        'The widget could not be deleted.',
      ),
  };
}
