import type { ReactElement } from 'react';
import { ErrorBanner } from './Banner';
import { Button } from './Button';

interface SaveFooterProps {
  label?: string;
  /** The last failed write, if any. */
  error: Error | null;
  onSave: () => void;
}

export function SaveFooter({ label = 'Save', error, onSave }: SaveFooterProps): ReactElement {
  return (
    <>
      <ErrorBanner error={error} />
      <Button label={label} onPress={onSave} />
    </>
  );
}
