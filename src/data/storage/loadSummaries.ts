import {summarizePlay, type PlaySummary} from 'data/plays/playSummary';
import type {KeyValueStore} from 'services/KeyValueStore';
import {splitIntoBatches} from './batches';
import {encodeRow, getRowIds, getRowKey} from './rowFormat';
import type {RowReader} from './RowReader';
import {playTable, summaryPageTable, summaryTable} from './rowTables';
import type {RowWriter} from './RowWriter';

/** Keeps a page of the longest summaries well under the 2 MB that Android can read. */
const PAGE_SUMMARY_COUNT = 100;

/** With more single summary rows than this, a launch packs them into pages. */
export const MAX_SINGLE_SUMMARY_COUNT = 200;

type Summaries = Record<string, PlaySummary>;

interface RowAccess {
  store: KeyValueStore;
  reader: RowReader;
  writer: RowWriter;
}

function enqueueSummaryRows(
  writer: RowWriter,
  entries: Array<[string, PlaySummary | null]>,
): void {
  writer.enqueue(
    entries.map(([id, summary]) => ({
      recordKey: getRowKey(playTable, id),
      rows: {[getRowKey(summaryTable, id)]: summary},
    })),
  );
}

/** Replaces every page in one transaction; a page that is no longer needed becomes empty. */
function writePages(
  store: KeyValueStore,
  oldPageIds: string[],
  summaries: Summaries,
): Promise<void> {
  const pages = splitIntoBatches(Object.values(summaries), PAGE_SUMMARY_COUNT);
  const rows: Record<string, string> = {};
  for (const pageId of oldPageIds) {
    rows[getRowKey(summaryPageTable, pageId)] = encodeRow([]);
  }
  for (const [pageIndex, page] of pages.entries()) {
    rows[getRowKey(summaryPageTable, String(pageIndex))] = encodeRow(page);
  }
  return store.setMany(rows);
}

/**
 * Resolves with the summary of every play in `keys`. An edit writes a single summary row, which
 * overrides that play's entry in the pages. The pages let a launch read few rows.
 */
export async function loadSummaries(
  {store, reader, writer}: RowAccess,
  keys: string[],
): Promise<Summaries> {
  const singleIds = getRowIds(summaryTable, keys);
  const pageIds = getRowIds(summaryPageTable, keys);
  const [singles, pages] = await Promise.all([
    reader.readRows(summaryTable, singleIds),
    reader.readRows(summaryPageTable, pageIds),
  ]);
  const storedSummaries = new Map<string, PlaySummary | undefined>();
  Object.values(pages)
    .flat()
    .forEach(summary => storedSummaries.set(summary.id, summary));
  // A corrupt single row also overrides the pages, whose entry is older.
  singleIds.forEach(id => storedSummaries.set(id, singles[id]));

  const summaries: Summaries = {};
  const idsWithoutSummary: string[] = [];
  for (const id of getRowIds(playTable, keys)) {
    const summary = storedSummaries.get(id);
    if (summary) {
      summaries[id] = summary;
    } else {
      idsWithoutSummary.push(id);
    }
  }

  const plays = await reader.readRows(playTable, idsWithoutSummary);
  for (const [id, play] of Object.entries(plays)) {
    summaries[id] = summarizePlay(play);
  }
  enqueueSummaryRows(
    writer,
    Object.keys(plays).map(id => [id, summaries[id]]),
  );

  if (singleIds.length > MAX_SINGLE_SUMMARY_COUNT) {
    await writePages(store, pageIds, summaries).then(
      () =>
        enqueueSummaryRows(
          writer,
          singleIds.map(id => [id, null]),
        ),
      // The single rows stay valid, so a full disk only postpones the packing.
      () => undefined,
    );
  }
  return summaries;
}
