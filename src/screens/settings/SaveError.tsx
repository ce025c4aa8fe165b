import type { ReactElement } from 'react';
import { ErrorBanner } from '../../components/Banner';
import { Reveal } from '../../components/Reveal';
import { DomainError } from '../../domain/errors';
import type { Settings } from '../../domain/settings';
import type { Mutation } from '../../queries/databaseHooks';

interface SaveErrorProps {
  mutation: Mutation<Partial<Settings>>;
  /** Names the change, because the controls show the stored values. */
  retryLabel: string;
}

/** Says why a change was not saved. After a storage failure it offers to send the change again. */
export function SaveError({ mutation, retryLabel }: SaveErrorProps): ReactElement | null {
  if (!mutation.isError) {
    return null;
  }
  const retryAction = {
    label: retryLabel,
    onPress: () => mutation.mutate(mutation.variables),
  };
  return (
    <Reveal>
      <ErrorBanner
        error={mutation.error}
        action={mutation.error instanceof DomainError ? undefined : retryAction}
      />
    </Reveal>
  );
}
