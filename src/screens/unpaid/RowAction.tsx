import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';

interface RowActionProps {
  amount: string;
  /** Tells a screen reader which session the button acts on. */
  title: string;
  isOwed: boolean;
  /** Puts the amount beside the button instead of above it. */
  isInline: boolean;
  onAction: () => void;
}

/** A row's amount, with Settle or Mark unpaid. */
export function RowAction({
  amount,
  title,
  isOwed,
  isInline,
  onAction,
}: RowActionProps): ReactElement {
  return (
    <View
      className={
        isInline
          ? 'flex-row flex-wrap items-center justify-end gap-x-2.5 py-2'
          : 'items-end self-start pt-[11px]'
      }
    >
      <Text aria-hidden variant="largeStrong" isTabular>
        {amount}
      </Text>
      {isOwed ? (
        <Button
          variant="tonal"
          isCompact
          label="Settle"
          hint={title}
          onPress={onAction}
          className={isInline ? '' : 'mb-2.5 mt-1'}
        />
      ) : (
        <Touchable
          aria-label="Mark unpaid"
          accessibilityHint={title}
          onPress={onAction}
          className={`min-h-11 justify-center ${isInline ? '' : '-mt-3'}`}
        >
          <Text variant="captionStrong" color="primary">
            Mark unpaid
          </Text>
        </Touchable>
      )}
    </View>
  );
}
