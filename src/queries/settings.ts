import { createContext } from 'react';
import { useRequiredContext } from '../components/useRequiredContext';
import { deleteAllData, getDataSummary, type DataSummary } from '../database/allData';
import { hasSessions } from '../database/sessionRows';
import { getSettings, updateSettings } from '../database/settings';
import type { Formatter } from '../domain/formatter';
import type { Settings } from '../domain/settings';
import { useDatabaseMutation, useDatabaseQuery, type Mutation } from './databaseHooks';

/** Nearly every component needs these two, so one query at the root feeds them all. */
export const SettingsContext = createContext<{ settings: Settings; formatter: Formatter } | null>(
  null,
);
SettingsContext.displayName = 'SettingsContext';

export function useSettingsQuery(): Settings {
  return useDatabaseQuery(['settings'], getSettings);
}

export function useSettings(): Settings {
  return useRequiredContext(SettingsContext).settings;
}

export function useFormatter(): Formatter {
  return useRequiredContext(SettingsContext).formatter;
}

export function useHasSessionsQuery(): boolean {
  return useDatabaseQuery(['hasSessions'], hasSessions);
}

export function useDataSummaryQuery(): DataSummary {
  return useDatabaseQuery(['dataSummary'], getDataSummary);
}

export function useUpdateSettingsMutation(): Mutation<Partial<Settings>> {
  return useDatabaseMutation(updateSettings);
}

export function useDeleteAllDataMutation(): Mutation<void> {
  return useDatabaseMutation(deleteAllData);
}
