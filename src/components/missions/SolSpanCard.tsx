import type { ReactElement } from 'react';
import { formatUtcDate, formatUtcTime } from '@/format/instant';
import { useTimeFormat } from '@/hooks/useMissions';
import type { SolSpan } from '@/models/sols';
import { SummaryCard, SummaryColumn } from '../layouts/SummaryCard';

export function SolSpanCard({ sol, span }: { sol: number; span: SolSpan }): ReactElement {
  const { clock24 } = useTimeFormat();
  return (
    <SummaryCard testID="sol-span" aria-live="polite">
      <SummaryColumn
        label={`Sol ${sol} begins`}
        value={formatUtcDate(span.firstUtcMs)}
        detail={formatUtcTime(span.firstUtcMs, clock24, 'seconds')}
        textAlign="left"
        isCompact
      />
      <SummaryColumn
        label="Ends"
        value={formatUtcDate(span.lastUtcMs)}
        detail={formatUtcTime(span.lastUtcMs, clock24, 'seconds')}
        textAlign="right"
        isCompact
      />
    </SummaryCard>
  );
}
