import type {InvalidRecord} from 'domain/backup/InvalidRecord';
import {translate} from 'i18n';

/** Names the record and its invalid field; undefined when there is nothing to name it by. */
export function formatInvalidRecord(
  record: InvalidRecord | undefined,
): string | undefined {
  return record?.label
    ? translate('backup.import.invalidRecord', {
        label: record.label,
        field: record.fieldPath,
      })
    : undefined;
}
