import { CommonActions } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { View } from 'react-native';
import { Field } from '../../components/Field';
import { SaveFooter } from '../../components/SaveFooter';
import { CONTENT_CLASS, Screen } from '../../components/Screen';
import { ScrollArea } from '../../components/ScrollArea';
import { MAX_LARGE_TEXT_LENGTH, TextField } from '../../components/TextField';
import { useLayout } from '../../components/useLayout';
import type { FinishedSession } from '../../domain/session';
import { countCodePoints, MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '../../domain/text';
import { useEditSessionMutation } from '../../queries/finishedSessions';
import { PlayerField } from '../shared/PlayerField';
import { AdjustmentFields, TimesFields } from '../shared/SessionFields';
import { useBillForm } from '../shared/useBillForm';
import { useDiscardGuard } from '../shared/useDiscardGuard';
import { ChargePreview } from './ChargePreview';

export function EditSessionForm({ session }: { session: FinishedSession }): ReactElement {
  const { isNarrow, isWide } = useLayout();
  const isStacked =
    isNarrow || (!isWide && countCodePoints(session.playerName) > MAX_LARGE_TEXT_LENGTH);
  const mutation = useEditSessionMutation(session.id);
  const { form, bill } = useBillForm(session, session);
  const { discardDialog, leaveScreen } = useDiscardGuard(form.formState.isDirty);
  const save = form.handleSubmit(({ edit }) =>
    mutation.mutate(edit, { onSuccess: () => leaveScreen(CommonActions.goBack()) }),
  );

  return (
    <Screen
      title="Edit session"
      navigationButton="close"
      footer={<SaveFooter error={mutation.error} onSave={save} />}
    >
      <FormProvider {...form}>
        <ScrollArea className={`${CONTENT_CLASS} gap-3 pb-4`}>
          <TimesFields hasPause={session.pausedMs > 0} />
          <ChargePreview session={session} bill={bill} />
          <Field label="Discount or extra">
            <AdjustmentFields />
          </Field>

          <View className={isStacked ? 'gap-3' : 'flex-row gap-2.5'}>
            <View className={isStacked ? '' : 'w-[28%]'}>
              <TextField name="frames" label="Frames" inputMode="numeric" />
            </View>
            <View className={isStacked ? '' : 'flex-1'}>
              <PlayerField label="Player" lengthLimit={MAX_NAME_LENGTH} />
            </View>
          </View>

          <TextField name="note" label="Note" multiline lengthLimit={MAX_NOTE_LENGTH} />
        </ScrollArea>
      </FormProvider>
      {discardDialog}
    </Screen>
  );
}
