import {
  type Bytes,
  type DayRange,
  exportFile,
  type ExportFile,
  type ExportFormat,
  exportRows,
  instantsOf,
} from '@potty/core/export-file';
import { namesOf } from '@potty/core/names';
import type { Pace } from '@potty/core/pace';
import type { Entry } from '@potty/core/records';
import type { Log } from './log';
import { visitEntries } from './visit-entries';

export async function exportLog(log: Log, format: ExportFormat, range: DayRange, pace: Pace): Promise<ExportFile> {
  const names = namesOf(log.store.getState());
  const stretches: Bytes[] = [];
  const write = (page: Entry[]): number => stretches.push(exportRows(format, page, names));
  await visitEntries(log, instantsOf(range), write, pace);
  return exportFile(format, range, stretches.reverse());
}
