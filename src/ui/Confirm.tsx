/** The question that is asked before anything of the user's is lost. */
import type { ReactElement } from 'react';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

type Props = {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  keepLabel: string;
  onConfirm(): void;
  /** Called on either answer. */
  onClose(): void;
};

export function Confirm({
  visible,
  title,
  message,
  confirmLabel,
  keepLabel,
  onConfirm,
  onClose,
}: Props): ReactElement {
  return (
    <Sheet
      visible={visible}
      title={title}
      closeLabel={keepLabel}
      onClose={onClose}
    >
      <Text tone="secondary">{message}</Text>
      <Button
        label={confirmLabel}
        onPress={() => {
          onClose();
          onConfirm();
        }}
      />
    </Sheet>
  );
}
