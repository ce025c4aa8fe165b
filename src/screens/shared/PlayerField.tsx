import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { Chip } from '../../components/Chip';
import { TextField, type TextFieldProps } from '../../components/TextField';
import { isolateText, normalizeName } from '../../domain/text';
import { usePlayerOwedMinorQuery, usePlayerSuggestionsQuery } from '../../queries/players';
import { useFormatter } from '../../queries/settings';

interface PlayerFieldProps extends Omit<TextFieldProps, 'name'> {
  /** Mentions what the named player already owes. */
  showsBalance?: boolean;
}

export function PlayerField({ showsBalance = false, ...props }: PlayerFieldProps): ReactElement {
  const { formatMoney } = useFormatter();
  const { field, fieldState } = useController<{ playerName: string }>({ name: 'playerName' });
  const playerName = normalizeName(field.value);
  const owedMinor = usePlayerOwedMinorQuery(showsBalance ? playerName : '');
  const suggestions = usePlayerSuggestionsQuery(fieldState.isDirty ? playerName : '').filter(
    (suggestion) => suggestion !== playerName,
  );
  return (
    <TextField
      name="playerName"
      autoCapitalize="words"
      autoCorrect={false}
      hint={
        owedMinor > 0
          ? `${isolateText(playerName)} already owes ${formatMoney(owedMinor)}.`
          : undefined
      }
      accessory={
        suggestions.length > 0 && (
          <View className="flex-row flex-wrap gap-x-2">
            {suggestions.map((suggestion) => (
              <Chip
                key={suggestion}
                label={suggestion}
                onPress={() => field.onChange(suggestion)}
              />
            ))}
          </View>
        )
      }
      {...props}
    />
  );
}
