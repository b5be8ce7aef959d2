import fc from 'fast-check';
import { formatBothRemaining } from '@/format/session';
import { getCountdownTickDelayMs } from '@/models/sessionTicks';
import { anyPlanet } from '../../arbitraries';
import { createSession, START_MS } from '../../fixtures/sessions';

test('the countdown text first changes at the returned delay', () => {
  fc.assert(
    fc.property(anyPlanet, fc.nat(600_000), (planet, elapsedMs) => {
      const session = createSession({ planet });
      const nowMs = START_MS + elapsedMs;
      const tickMs = nowMs + getCountdownTickDelayMs(session, nowMs);
      const text = formatBothRemaining(session, nowMs);
      expect(formatBothRemaining(session, tickMs - 1)).toBe(text);
      expect(formatBothRemaining(session, tickMs)).not.toBe(text);
    }),
    { numRuns: 1000 },
  );
});
