import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MutedText } from '../controls/MutedText';
import { Dialog } from './Dialog';
import { KeyValue, type KeyValueProps } from './KeyValue';

interface Props {
  title: string;
  message: string;
  keyValue?: KeyValueProps;
  cancelLabel?: string;
  confirmLabel: string;
  isDestructive?: boolean;
  onCancel: () => void;
  onConfirm: () => void;
}

export function ConfirmDialog({
  title,
  message,
  keyValue,
  cancelLabel = 'Cancel',
  confirmLabel,
  isDestructive = false,
  onCancel,
  onConfirm,
}: Props): ReactElement {
  return (
    <Dialog
      title={title}
      onDismiss={onCancel}
      buttons={[
        { label: cancelLabel, tone: 'outlined', onPress: onCancel },
        { label: confirmLabel, tone: isDestructive ? 'danger' : 'filled', onPress: onConfirm },
      ]}
    >
      {keyValue && <KeyValue {...keyValue} />}
      <MutedText variant="bodyLarge" style={styles.message}>
        {message}
      </MutedText>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  message: { textAlign: 'center' },
});
