import type { ReactElement } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Chip } from '../../components/Chip';
import { SaveFooter } from '../../components/SaveFooter';
import { Sheet } from '../../components/Sheet';
import type { RunningSession } from '../../domain/session';
import { createStartFormSchema, getStartFormValues } from '../../domain/sessionForms';
import { MINUTE_MS, truncateToMinute } from '../../domain/time';
import { useDependencies } from '../../queries/dependencies';
import { useChangeStartMutation } from '../../queries/runningSessions';
import { useLastEndTimeQuery } from '../../queries/sessions';
import { useFormatter } from '../../queries/settings';
import { DateTimeField } from '../shared/DateTimeField';
import { PausedMinutesField } from '../shared/SessionFields';
import { useCrossValidatedForm } from '../shared/useCrossValidatedForm';

const SHORTCUT_MINUTES = [5, 15];

interface StartSheetProps {
  session: RunningSession;
  onClose: () => void;
}

export function StartSheet({ session, onClose }: StartSheetProps): ReactElement {
  const { getCurrentTime } = useDependencies();
  const { formatTime } = useFormatter();
  const lastEndTime = useLastEndTimeQuery(session.tableId);
  const mutation = useChangeStartMutation(session.id);
  const form = useCrossValidatedForm(
    createStartFormSchema(session, getCurrentTime),
    getStartFormValues(session),
  );
  const startedAt = useWatch({ control: form.control, name: 'startedAt' });
  const overlapHint =
    lastEndTime !== null && startedAt < truncateToMinute(lastEndTime)
      ? `The previous session on this table ran until ${formatTime(lastEndTime)}.`
      : undefined;
  const save = form.handleSubmit((edit) => mutation.mutate(edit, { onSuccess: onClose }));

  function moveStartEarlier(minutes: number): void {
    form.setValue('startedAt', form.getValues('startedAt') - minutes * MINUTE_MS, {
      shouldDirty: true,
    });
  }

  return (
    <FormProvider {...form}>
      <Sheet
        title="Change start time"
        footer={<SaveFooter error={mutation.error} onSave={save} />}
        hasUnsavedInput={form.formState.isDirty}
        onClose={onClose}
      >
        <DateTimeField name="startedAt" hint={overlapHint} />
        <View className="flex-row flex-wrap gap-x-2">
          {SHORTCUT_MINUTES.map((minutes) => (
            <Chip
              key={minutes}
              label={`${minutes} min earlier`}
              isRepeatable
              onPress={() => moveStartEarlier(minutes)}
            />
          ))}
        </View>
        {session.pausedMs > 0 && <PausedMinutesField />}
      </Sheet>
    </FormProvider>
  );
}
