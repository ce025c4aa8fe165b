import { zodResolver } from '@hookform/resolvers/zod';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { RowPanel } from '../../components/Panel';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { useLayout } from '../../components/useLayout';
import { formatMoney, getMinorUnitsPerMajor } from '../../domain/money';
import { DECIMAL_PLACES_OPTIONS, type CurrencyDecimalPlaces } from '../../domain/settings';
import { currencyFormSchema } from '../../domain/settingsForm';
import { MAX_SYMBOL_LENGTH } from '../../domain/text';
import {
  useFormatter,
  useHasSessionsQuery,
  useSettings,
  useUpdateSettingsMutation,
} from '../../queries/settings';
import { SaveError } from './SaveError';

const EXAMPLE_AMOUNT_MAJOR = 12;

function SettingRow({ label, children }: { label: string; children: ReactElement }): ReactElement {
  const { isStacked } = useLayout();
  return (
    <View className={isStacked ? 'py-3' : 'flex-row justify-between gap-3 py-3'}>
      <Text className="py-[15.5px]">{label}</Text>
      <View className={isStacked ? '' : 'w-[68%] max-w-64 justify-center'}>{children}</View>
    </View>
  );
}

function LockedValue({ text }: { text: string }): ReactElement {
  return (
    <View className="min-h-[52px] flex-row items-center justify-between gap-2 rounded-button bg-background px-3.5">
      <Text variant="large" color="textMuted" className="shrink">
        {text}
      </Text>
      <Icon glyph={Lock} size={16} color="textMuted" />
    </View>
  );
}

export function CurrencySection(): ReactElement {
  const { currencySymbol, currencyDecimalPlaces } = useSettings();
  const { moneyFormat } = useFormatter();
  const hasSessions = useHasSessionsQuery();
  const symbolMutation = useUpdateSettingsMutation();
  const decimalsMutation = useUpdateSettingsMutation();
  const requestedDecimalPlaces =
    decimalsMutation.variables?.currencyDecimalPlaces ?? currencyDecimalPlaces;
  const form = useForm({
    mode: 'onChange',
    resolver: zodResolver(currencyFormSchema),
    defaultValues: { currencySymbol },
  });
  const saveSymbol = form.handleSubmit((values) => symbolMutation.mutate(values));

  function formatExample(places: CurrencyDecimalPlaces): string {
    return formatMoney(EXAMPLE_AMOUNT_MAJOR * getMinorUnitsPerMajor(places), {
      ...moneyFormat,
      currencyDecimalPlaces: places,
    });
  }

  return (
    <Section title="Currency">
      <RowPanel>
        <SettingRow label="Symbol">
          <FormProvider {...form}>
            <TextField
              name="currencySymbol"
              label="Symbol"
              isLabelHidden
              autoCapitalize="none"
              autoCorrect={false}
              lengthLimit={MAX_SYMBOL_LENGTH}
              onChangeText={() => saveSymbol()}
            />
          </FormProvider>
        </SettingRow>
        <SettingRow label="Amounts">
          {hasSessions ? (
            <LockedValue text={formatExample(currencyDecimalPlaces)} />
          ) : (
            <SegmentedControl
              label="Amounts"
              segments={DECIMAL_PLACES_OPTIONS.map((places) => ({
                value: places,
                label: formatExample(places),
              }))}
              value={currencyDecimalPlaces}
              onChange={(places) => decimalsMutation.mutate({ currencyDecimalPlaces: places })}
            />
          )}
        </SettingRow>
      </RowPanel>
      <SaveError mutation={symbolMutation} retryLabel="Save the symbol" />
      <SaveError
        mutation={decimalsMutation}
        retryLabel={`Save “${formatExample(requestedDecimalPlaces)}”`}
      />
      {hasSessions && (
        <Text variant="caption" color="textMuted">
          Decimals are fixed once you have sessions.
        </Text>
      )}
    </Section>
  );
}
