import type { ReactElement } from 'react';
import { Text } from 'react-native-paper';
import type { Explanation } from '@/format/explanations';
import { Dialog } from './Dialog';
import { KeyValue, type KeyValueProps } from './KeyValue';

interface Props extends Explanation {
  keyValue?: KeyValueProps;
  onClose: () => void;
}

export function ExplanationDialog({ title, text, keyValue, onClose }: Props): ReactElement {
  return (
    <Dialog title={title} onDismiss={onClose} buttons={[{ label: 'Got it', onPress: onClose }]}>
      {keyValue && <KeyValue {...keyValue} />}
      <Text variant="bodyLarge">{text}</Text>
    </Dialog>
  );
}
