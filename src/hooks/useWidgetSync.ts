import { useEffect } from 'react';
import { useIsForeground } from '@/contexts/foreground';
import { useNotify } from '@/contexts/notices';
import { useServices } from '@/contexts/services';

/** Publishes the widget snapshot on launch, on foreground and whenever one of its inputs changes. */
export function useWidgetSync(): void {
  const { widgetPublisher } = useServices();
  const notify = useNotify();
  const isForeground = useIsForeground();

  useEffect(() => {
    const publishSnapshot = (): void => {
      widgetPublisher
        .publishSnapshot()
        .catch(() => notify('Your widgets could not be updated. Reopen the app to try again.'));
    };
    if (isForeground) publishSnapshot();
    return widgetPublisher.subscribe(publishSnapshot);
  }, [widgetPublisher, notify, isForeground]);
}
