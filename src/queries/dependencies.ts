import { createContext, type ComponentType } from 'react';
import { useRequiredContext } from '../components/useRequiredContext';
import type { Database } from '../database/database';
import type { LocaleFormats } from '../domain/locale';

/** A modal picker. It is open while mounted and calls exactly one of its two callbacks. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  value: Date;
  uses24HourClock: boolean;
  /** The caller reads only the local date fields (mode "date") or time fields (mode "time"). */
  onConfirm: (value: Date) => void;
  onDismiss: () => void;
}

/** Everything that differs between the phone, the browser preview and the tests. */
export interface Dependencies {
  /** Called at start-up, and again for each "Try again" on the error screen. */
  openDatabase: () => Database;
  /** Returns epoch milliseconds. */
  getCurrentTime: () => number;
  generateId: () => string;
  /** Called at start-up and on each return to the foreground. */
  getLocaleFormats: () => LocaleFormats;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}

export const DependenciesContext = createContext<Dependencies | null>(null);
DependenciesContext.displayName = 'DependenciesContext';

export function useDependencies(): Dependencies {
  return useRequiredContext(DependenciesContext);
}
