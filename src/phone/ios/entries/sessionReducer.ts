import { nanoid } from 'nanoid/non-secure';
import { MS_PER_SEC } from '@/astronomy/units';
import { finishTitle, sessionSummary } from '@/format/session';
import { newerSession, reduceSession, remainingMs, type Session } from '@/models/session';
import { parseSharedState } from '@/models/widget';
import { IOS_ALERT_ID } from '../../iosAlertId';
import { getActivityContent } from '../activityContent';
import type { ButtonCommand } from '../buttonCommand';
import type { HiddenLayoutEnvironment, SharedProps } from '../layoutProps';
import { LIVE_ACTIVITY_NAME } from '../widgetNames';

interface AlertRequest {
  title: string;
  body: string;
  /** At least 1: iOS raises an exception for an interval of 0. */
  delaySec: number;
}

interface ActivityRequest {
  name: string;
  propsJson: string;
  url: string;
  staleAtMs?: number;
  /** A new session replaces the existing activity, which restarts the 8-hour limit. */
  isNewSession: boolean;
}

/** Applied by `handleSessionButton` in the Swift patch. Empty when the tap changes nothing. */
interface SessionEffects {
  intentSession?: string;
  alertId?: string;
  /** When absent, the pending alert is cancelled. */
  alert?: AlertRequest;
  /** When absent, the Live Activity is ended. */
  activity?: ActivityRequest;
}

function getAlertRequest(session: Session, nowMs: number): AlertRequest | undefined {
  if (session.state !== 'running') return undefined;
  return {
    title: finishTitle(session.planet),
    body: sessionSummary(session),
    delaySec: Math.ceil(remainingMs(session, nowMs) / MS_PER_SEC),
  };
}

/** `environment.input` is the `target` of the tapped button. */
export default function reduceButtonTap(
  props: SharedProps,
  environment: HiddenLayoutEnvironment,
): SessionEffects {
  const nowMs = environment.date.getTime();
  const button: ButtonCommand = JSON.parse(environment.input);
  const command = button.type === 'start' ? { ...button, id: nanoid() } : button;

  const { appSession = null, intentSession = null } = parseSharedState(props);
  const previousSession = newerSession(appSession, intentSession);
  const session = reduceSession(previousSession, command, nowMs);
  if (!session || session === previousSession) return {};

  const activityContent = getActivityContent(session, props, nowMs);
  return {
    intentSession: JSON.stringify(session),
    alertId: IOS_ALERT_ID,
    alert: getAlertRequest(session, nowMs),
    activity: activityContent
      ? {
          name: LIVE_ACTIVITY_NAME,
          propsJson: JSON.stringify(activityContent.props),
          url: activityContent.props.content.url,
          staleAtMs: activityContent.staleAtMs,
          isNewSession: session.id !== previousSession?.id,
        }
      : undefined,
  };
}
