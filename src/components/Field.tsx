import type { ReactElement, ReactNode } from 'react';
import { Reveal } from './Reveal';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface FieldProps {
  label?: string;
  hint?: string;
  error?: string;
  isFocused?: boolean;
  children: ReactNode;
}

/** A control with its label above, and its error or hint below. */
export function Field({ label, hint, error, isFocused, children }: FieldProps): ReactElement {
  useAnnouncement(error);
  return (
    <Reveal isActive={Boolean(isFocused || error)} isPinned={isFocused} className="gap-1.5">
      {label && <Text variant="bodyStrong">{label}</Text>}
      {children}
      {error ? (
        <Text role="alert" variant="caption" color="danger">
          {error}
        </Text>
      ) : (
        hint && (
          <Text variant="caption" color="textMuted">
            {hint}
          </Text>
        )
      )}
    </Reveal>
  );
}
