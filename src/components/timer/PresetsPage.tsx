import type { ReactElement } from 'react';
import { useServices } from '@/contexts/services';
import { useSettings } from '@/contexts/settings';
import { useCollection } from '@/hooks/useCollection';
import { useSessionActions } from '@/hooks/useSessionActions';
import { useSessionWarning } from '@/hooks/useSessionWarning';
import { useStartConfirmation } from '@/hooks/useStartConfirmation';
import type { HourMode } from '@/models/hourMode';
import { planOf } from '@/models/preset';
import { Banner } from '../layouts/Banner';
import { Page } from '../layouts/Page';
import { RecordList } from '../lists/RecordList';
import { PresetCard } from './PresetCard';
import { ProgressArc, ProgressRing } from './ProgressRing';
import { StartDialog } from './StartDialog';

const SUBTITLES: Record<HourMode, string> = {
  stretched: 'In stretched hours: each world has its own minute.',
  earthSecond: 'In Earth seconds: all worlds share our minute.',
};

const EMPTY_STATE_LENGTH = { planet: 'jupiter', planetMinutes: 25 } as const;

interface Props {
  title: string;
  onAdd: () => void;
  onEdit: (presetId: string) => void;
}

export function PresetsPage({ title, onAdd, onEdit }: Props): ReactElement {
  const presets = useCollection(useServices().presets);
  const hourMode = useSettings((settings) => settings.hourMode);
  const warning = useSessionWarning();
  const { tryStartSession } = useSessionActions();
  const { requestStart, confirmation } = useStartConfirmation(tryStartSession);

  return (
    <Page title={title}>
      <RecordList
        heading="Focus timers"
        subtitle={SUBTITLES[hourMode]}
        records={presets}
        noun="timer"
        header={presets.status === 'ready' && warning && <Banner {...warning} />}
        renderCard={(preset) => {
          const plan = planOf(preset, hourMode);
          return (
            <PresetCard
              plan={plan}
              onEdit={() => onEdit(preset.id)}
              onStart={() => requestStart(plan)}
            />
          );
        }}
        empty={{
          picture: (
            <ProgressRing length={EMPTY_STATE_LENGTH} sizePt={144}>
              <ProgressArc planetMinutes={EMPTY_STATE_LENGTH.planetMinutes} sweepDeg={240} />
            </ProgressRing>
          ),
          title: 'No timers yet',
          message: 'Work in another world’s minutes, and watch how far light gets while you do.',
          addLabel: 'Create your first timer',
        }}
        onAdd={onAdd}
        addTestID="preset-add"
      />
      {confirmation && <StartDialog {...confirmation} />}
    </Page>
  );
}
