import { useState, type ReactElement } from 'react';
import { RoundButton } from '../controls/RoundButton';
import { ConfirmDialog } from './ConfirmDialog';
import type { KeyValueProps } from './KeyValue';

interface Props {
  /** The record type as users name it: "mission". */
  noun: string;
  message: string;
  keyValue: KeyValueProps;
  onDelete: () => void;
}

/** An app bar action that calls `onDelete` after a confirmation dialog. */
export function DeleteButton({ noun, message, keyValue, onDelete }: Props): ReactElement {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <RoundButton
        icon="delete-outline"
        label={`Delete ${noun}`}
        tone="onDark"
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <ConfirmDialog
          title={`Delete this ${noun}?`}
          message={message}
          keyValue={keyValue}
          confirmLabel="Delete"
          isDestructive
          onCancel={() => setIsDialogOpen(false)}
          onConfirm={() => {
            setIsDialogOpen(false);
            onDelete();
          }}
        />
      )}
    </>
  );
}
