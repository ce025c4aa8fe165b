import { getReport } from '../database/reports';
import type { DayRange } from '../domain/dayRange';
import type { Report } from '../domain/report';
import { useDatabaseQuery } from './databaseHooks';

export function useReportQuery(range: DayRange): Report {
  return useDatabaseQuery(['report', range], (database) => getReport(database, range));
}
