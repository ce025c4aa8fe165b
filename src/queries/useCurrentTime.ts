import { useIsFocused } from '@react-navigation/native';
import { startOfDay } from 'date-fns/startOfDay';
import { createContext, useSyncExternalStore } from 'react';
import { useRequiredContext } from '../components/useRequiredContext';
import { truncateToSecond } from '../domain/time';
import { useDependencies } from './dependencies';
import type { Ticker } from './ticker';

export const TickerContext = createContext<Ticker | null>(null);
TickerContext.displayName = 'TickerContext';

const subscribeToNothing: Ticker['subscribe'] = () => () => undefined;

/**
 * Returns select(current time, in whole seconds). The component re-renders only when that value
 * changes, and only while its screen is focused.
 */
export function useCurrentTime<Value extends string | number | boolean | null>(
  select: (currentTime: number) => Value,
): Value {
  const ticker = useRequiredContext(TickerContext);
  const { getCurrentTime } = useDependencies();
  const subscribe = useIsFocused() ? ticker.subscribe : subscribeToNothing;
  return useSyncExternalStore(subscribe, () => select(truncateToSecond(getCurrentTime())));
}

/** The start of the current local day, in epoch milliseconds. It rolls over at midnight. */
export function useToday(): number {
  return useCurrentTime((currentTime) => startOfDay(currentTime).getTime());
}
