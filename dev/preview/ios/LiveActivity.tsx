import type { LiveActivityLayout } from 'expo-widgets';
import type { CSSProperties, ReactElement } from 'react';
import { endsAtMs, type Session } from '@/models/session';
import type { SharedValues } from '@/models/widget';
import { getActivityContent } from '@/phone/ios/activityContent';
import { LAYOUTS } from '@/phone/ios/generated/layouts';
import { evaluateLayout, IMAGE_DIRECTORY_URI } from './browserRuntime';
import type { ViewNode } from './viewNode';
import { ViewTree, type RenderContext } from './ViewTree';

type Region = keyof LiveActivityLayout;

const ISLAND_STYLE: CSSProperties = {
  display: 'flex',
  flexWrap: 'wrap',
  alignItems: 'center',
  justifyContent: 'space-between',
  boxSizing: 'border-box',
  minHeight: 37,
  borderRadius: 44,
  background: '#000000',
};

interface Props extends RenderContext {
  session: Session | null;
  sharedValues: SharedValues;
}

function evaluateRegions({ session, sharedValues, utcMs }: Props): Record<Region, ViewNode> | null {
  if (!session) return null;
  const sharedProps = { ...sharedValues, imageDirectoryUri: IMAGE_DIRECTORY_URI };
  // A stale activity still holds the props of its last update, from before the end.
  const isStale = session.state === 'finished';
  const content = isStale
    ? getActivityContent({ ...session, state: 'running' }, sharedProps, endsAtMs(session) - 1)
    : getActivityContent(session, sharedProps, utcMs);
  return content && evaluateLayout(LAYOUTS.liveActivity, content.props, { isStale });
}

export function LiveActivity(props: Props): ReactElement {
  const regions = evaluateRegions(props);
  if (!regions) return <span>Shown during the last 8 hours of a session.</span>;

  const renderRegion = (region: Region, style?: CSSProperties): ReactElement => (
    <ViewTree
      node={regions[region]}
      style={style}
      utcMs={props.utcMs}
      onCommand={props.onCommand}
    />
  );
  return (
    <>
      <div role="group" aria-label="Lock Screen banner">
        {renderRegion('banner', { width: 364, borderRadius: 22, overflow: 'clip' })}
      </div>
      <div
        role="group"
        aria-label="Dynamic Island, compact"
        style={{ ...ISLAND_STYLE, width: 230, padding: '0 12px 0 9px' }}
      >
        {renderRegion('compactLeading')}
        {renderRegion('compactTrailing')}
      </div>
      <div role="group" aria-label="Dynamic Island, minimal" style={ISLAND_STYLE}>
        {renderRegion('minimal', { width: 37 })}
      </div>
      <div
        role="group"
        aria-label="Dynamic Island, expanded"
        style={{ ...ISLAND_STYLE, width: 364, padding: 18 }}
      >
        {renderRegion('expandedLeading')}
        {renderRegion('expandedTrailing')}
        {renderRegion('expandedBottom', { width: '100%', marginTop: 8 })}
      </div>
      <div role="group" aria-label="Apple Watch banner">
        {renderRegion('bannerSmall', { width: 170, borderRadius: 14, overflow: 'clip' })}
      </div>
    </>
  );
}
