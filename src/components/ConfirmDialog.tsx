import type { ReactElement, ReactNode } from 'react';
import { ErrorBanner } from './Banner';
import { Button } from './Button';
import { Columns } from './Columns';
import { Dialog } from './Dialog';
import { Text } from './Text';

interface ConfirmDialogProps {
  title: string;
  message: ReactNode;
  confirmLabel: string;
  dismissLabel: string;
  onConfirm: () => void;
  onDismiss: () => void;
  isConfirmDisabled?: boolean;
  error?: Error | null;
  children?: ReactNode;
}

/** Asks before a destructive action. */
export function ConfirmDialog(props: ConfirmDialogProps): ReactElement {
  const footer = (
    <>
      <ErrorBanner error={props.error ?? null} />
      <Columns>
        <Button
          variant="outline"
          label={props.dismissLabel}
          onPress={props.onDismiss}
          className="grow"
        />
        <Button
          variant="danger"
          label={props.confirmLabel}
          isDisabled={props.isConfirmDisabled}
          onPress={props.onConfirm}
          className="grow"
        />
      </Columns>
    </>
  );
  return (
    <Dialog title={props.title} onDismiss={props.onDismiss} footer={footer}>
      <Text color="textMuted">{props.message}</Text>
      {props.children}
    </Dialog>
  );
}

export function DiscardDialog(
  props: Pick<ConfirmDialogProps, 'onConfirm' | 'onDismiss'>,
): ReactElement {
  return (
    <ConfirmDialog
      title="Discard changes?"
      message="What you entered here has not been saved."
      confirmLabel="Discard"
      dismissLabel="Stay here"
      {...props}
    />
  );
}
