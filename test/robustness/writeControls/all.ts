import { FINISHED_CONTROLS } from './finishedSessions';
import { RUNNING_CONTROLS } from './runningSessions';
import { SETTINGS_CONTROLS } from './settings';
import { TABLE_CONTROLS } from './tables';

/**
 * Every control that writes once per double tap. `open` leads from Tables to the control with `name`
 * and `role`. After its write, the first column of `sql` equals `expected`.
 */
export const WRITE_CONTROLS = [
  ...TABLE_CONTROLS,
  ...RUNNING_CONTROLS,
  ...FINISHED_CONTROLS,
  ...SETTINGS_CONTROLS,
];
