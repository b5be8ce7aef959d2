import { useState, type ReactElement } from 'react';
import { SKY } from '@/constants/colors';
import { Icon } from '../controls/Icon';
import { EmptyState } from './EmptyState';

interface Props {
  message: string;
  /** Must not reject. The caller unmounts this component if the retry succeeds. */
  onRetry: () => Promise<void> | void;
}

export function StorageFailure({ message, onRetry }: Props): ReactElement {
  const [retryStatus, setRetryStatus] = useState<'idle' | 'pending' | 'failed'>('idle');

  async function runRetry(): Promise<void> {
    setRetryStatus('pending');
    await onRetry();
    setRetryStatus('failed');
  }

  return (
    <EmptyState
      picture={<Icon name="database-alert-outline" size={64} color={SKY.sunlight} />}
      title={`Saved data is ${retryStatus === 'failed' ? 'still ' : ''}out of reach`}
      message={`${message} Nothing has been erased.`}
      action={{
        label: 'Try again',
        icon: 'refresh',
        disabled: retryStatus === 'pending',
        onPress: () => void runRetry(),
      }}
    />
  );
}
