import { Platform } from 'react-native';
import type { Dependencies } from '../queries/dependencies';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { generateId } from './generateId';
import { getLocaleFormats } from './getLocaleFormats';
import { IosDateTimePicker } from './IosDateTimePicker';
import { openDatabase } from './openDatabase';

export const deviceDependencies: Dependencies = {
  openDatabase,
  getCurrentTime: Date.now,
  generateId,
  getLocaleFormats,
  DateTimePicker: Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker,
};
