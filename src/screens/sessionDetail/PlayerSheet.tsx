import { zodResolver } from '@hookform/resolvers/zod';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { SaveFooter } from '../../components/SaveFooter';
import { Sheet } from '../../components/Sheet';
import type { RunningSession } from '../../domain/session';
import { playerFormSchema } from '../../domain/sessionForms';
import { MAX_NAME_LENGTH } from '../../domain/text';
import { useSetPlayerMutation } from '../../queries/runningSessions';
import { PlayerField } from '../shared/PlayerField';

interface PlayerSheetProps {
  session: RunningSession;
  onClose: () => void;
}

export function PlayerSheet({ session, onClose }: PlayerSheetProps): ReactElement {
  const mutation = useSetPlayerMutation(session.id);
  const form = useForm({
    mode: 'onChange',
    resolver: zodResolver(playerFormSchema),
    defaultValues: { playerName: session.playerName },
  });
  const save = form.handleSubmit(({ playerName }) =>
    mutation.mutate(playerName, { onSuccess: onClose }),
  );
  return (
    <FormProvider {...form}>
      <Sheet
        title="Who is playing?"
        footer={<SaveFooter error={mutation.error} onSave={save} />}
        hasUnsavedInput={form.formState.isDirty}
        onShow={() => form.setFocus('playerName')}
        onClose={onClose}
      >
        <PlayerField
          label="Player"
          icon={User}
          lengthLimit={MAX_NAME_LENGTH}
          showsBalance

          onSubmitEditing={() => save()}
        />
      </Sheet>
    </FormProvider>
  );
}
