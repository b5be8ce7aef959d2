import type { ReactElement } from 'react';
import { SKY } from '@/constants/colors';
import { Icon } from '../controls/Icon';
import { EmptyState } from './EmptyState';

export function StorageFailure({
  message,
  onRetry,
}: {
  message: string;
  onRetry: () => void;
}): ReactElement {
  return (
    <EmptyState
      picture={<Icon name="database-alert-outline" size={64} color={SKY.sunlight} />}
      title="Saved data is out of reach"
      message={`${message} Nothing has been erased.`}
      action={{ label: 'Try again', icon: 'refresh', onPress: onRetry }}
    />
  );
}
