import type { LiveActivityEnvironment, LiveActivityLayout } from 'expo-widgets';
import type { ActivityProps } from '../activityContent';
import { renderActiveActivity } from '../views/activeActivity';
import { renderFinishedActivity } from '../views/finishedActivity';

/** The stale date is the session's end time, so a stale activity is a finished session. */
export default function renderLiveActivity(
  props: ActivityProps,
  environment: LiveActivityEnvironment,
): LiveActivityLayout {
  return environment.isStale ? renderFinishedActivity(props) : renderActiveActivity(props);
}
