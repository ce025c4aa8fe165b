import Check from 'lucide-react-native/icons/check';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Columns } from '../../components/Columns';
import { FittedAmount } from '../../components/FittedAmount';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { useLayout } from '../../components/useLayout';
import { getStopBasis, isBillAdjusted } from '../../domain/bill';
import { getAmountDueMinor } from '../../domain/charge';
import type { RunningSession, SessionChange } from '../../domain/session';
import { isClockBehind } from '../../domain/sessionClock';
import { countCodePoints, isolateText, MAX_NOTE_LENGTH } from '../../domain/text';
import { useStopSessionMutation, useUndoStopMutation } from '../../queries/finishedSessions';
import { useFormatter, useSettings } from '../../queries/settings';
import { PlayerField } from '../shared/PlayerField';
import { useBillForm } from '../shared/useBillForm';
import { useFeedback } from '../shared/useFeedback';
import { BillDetails } from './BillDetails';
import { BillOptions } from './BillOptions';

/** On a phone, a longer tableName omits " · Charge" and the upper case, to fit on one line. */
const MAX_OVERLINE_NAME_LENGTH = 16;

export interface PendingStop {
  session: RunningSession;
  tableName: string;
  stoppedAt: number;
}

interface ChargeSheetProps extends PendingStop {
  onStopped: () => void;
  onClose: () => void;
}

export function ChargeSheet(props: ChargeSheetProps): ReactElement {
  const { session, tableName, stoppedAt, onStopped, onClose } = props;
  const { formatMoney } = useFormatter();
  const { showUndo } = useFeedback();
  const stopMutation = useStopSessionMutation(session.id);
  const undoMutation = useUndoStopMutation();
  const basis = getStopBasis(session, stoppedAt, useSettings().roundingMinutes);
  const { form, bill } = useBillForm(session, basis);
  const amountDueMinor = bill && getAmountDueMinor(bill);
  const title = `${isolateText(tableName)}\u00a0· Charge`;
  const isNameLong = !useLayout().isWide && countCodePoints(tableName) > MAX_OVERLINE_NAME_LENGTH;

  function handleStopped(change: SessionChange<RunningSession>): void {
    const amount = formatMoney(getAmountDueMinor(change.after));
    const clearedText = isBillAdjusted(basis, change.after)
      ? ', without your changes to the bill'
      : '';
    showUndo({
      message: `${isolateText(tableName)}: ${amount} ${change.after.status}`,
      undo: () => undoMutation.mutateAsync(change),
      undoneMessage: `Undone: ${isolateText(tableName)} is in use again${clearedText}`,
    });
    onStopped();
  }

  function stopSession(isPaid: boolean): void {
    form.handleSubmit(({ edit }) =>
      stopMutation.mutate({ stoppedAt, isPaid, edit }, { onSuccess: handleStopped }),
    )();
  }

  const header = (
    <>
      <Text
        role="heading"
        variant={isNameLong ? 'captionStrong' : 'overline'}
        color="textMuted"
        numberOfLines={2}
        className="pt-1"
      >
        {isNameLong ? isolateText(tableName) : title}
      </Text>
      <FittedAmount
        text={amountDueMinor === null ? '—' : formatMoney(amountDueMinor)}
        fontSize={40}
      />
    </>
  );
  const footer = (
    <>
      <ErrorBanner error={stopMutation.error} />
      <Columns>
        <Button variant="outline" label="Pay later" onPress={() => stopSession(false)} />
        <Button label="Paid now" icon={Check} onPress={() => stopSession(true)} />
      </Columns>
    </>
  );

  return (
    <FormProvider {...form}>
      <Sheet
        title={title}
        header={header}
        footer={footer}
        hasUnsavedInput={form.formState.isDirty}
        onClose={onClose}
      >
        <BillDetails basis={basis} bill={bill} isClockBehind={isClockBehind(session, stoppedAt)} />
        <BillOptions amountDueMinor={amountDueMinor} />
        <PlayerField label="Player (optional)" icon={User} showsBalance />
        <TextField
          name="note"
          label="Note (optional)"
          icon={StickyNote}
          lengthLimit={MAX_NOTE_LENGTH}
        />
      </Sheet>
    </FormProvider>
  );
}
