import Diff from 'lucide-react-native/icons/diff';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { Keyboard, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { Reveal } from '../../components/Reveal';
import type { BillFormValues } from '../../domain/sessionForms';
import { AdjustmentFields } from '../shared/SessionFields';
import { SplitPanel } from './SplitPanel';

/** The chips that expand the discount or extra, and the split. */
export function BillOptions({ amountDueMinor }: { amountDueMinor: number | null }): ReactElement {
  const { errors } = useFormState<BillFormValues>();
  const [isAdjusting, setIsAdjusting] = useState(false);
  const [isSplitting, setIsSplitting] = useState(false);
  // A change of time can invalidate the discount while its section is collapsed.
  if (errors.adjustmentAmount && !isAdjusting) {
    setIsAdjusting(true);
  }

  function toggleSplit(): void {
    Keyboard.dismiss();
    setIsSplitting(!isSplitting);
  }

  return (
    <>
      <View className="-my-1 flex-row flex-wrap gap-x-2">
        <Chip
          label="Discount or extra"
          icon={Diff}
          isActive={isAdjusting}
          onPress={() => setIsAdjusting(!isAdjusting)}
        />
        <Chip label="Split" icon={Users} isActive={isSplitting} onPress={toggleSplit} />
      </View>
      {isAdjusting && (
        <Reveal>
          <AdjustmentFields autoFocus />
        </Reveal>
      )}
      {isSplitting && (
        <Reveal>
          <SplitPanel amountDueMinor={amountDueMinor} />
        </Reveal>
      )}
    </>
  );
}
