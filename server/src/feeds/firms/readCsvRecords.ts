import { pipeline } from 'node:stream/promises';
import { parse } from 'csv-parse';

/** Values by lower-case column name. */
export type CsvRecord = Record<string, string | undefined>;

/** FIRMS sends errors as text or HTML with status 200, so only the header tells them from an empty result. */
function assertRequiredColumns(
  columnNames: string[],
  requiredColumnNames: string[],
): void {
  const missingNames = requiredColumnNames
    .filter(name => !columnNames.includes(name))
    .join(', ');
  if (missingNames) {
    throw new TypeError(
      `the first line must be a comma-separated header, but lacks the columns ${missingNames}`,
    );
  }
}

function assertCompleteRecord(record: CsvRecord, columnCount: number): void {
  const fieldCount = Object.keys(record).length;
  if (fieldCount < columnCount) {
    throw new RangeError(
      `body is truncated: the last line has ${fieldCount} of ${columnCount} fields`,
    );
  }
}

/** Streams a CSV file to `onRecord`. Rejects if it lacks one of `requiredColumnNames` or ends in the middle of a line. */
export async function readCsvRecords(
  chunks: Iterable<string> | AsyncIterable<Uint8Array>,
  requiredColumnNames: string[],
  onRecord: (record: CsvRecord) => void,
): Promise<void> {
  let columnNames: string[] = [];
  let lastChunk: string | Uint8Array = '';
  let lastRecord: CsvRecord | undefined;
  await pipeline(
    async function* () {
      for await (const chunk of chunks) {
        lastChunk = chunk;
        yield chunk;
      }
    },
    parse({
      bom: true,
      trim: true,
      recordDelimiter: ['\r\n', '\n', '\r'],
      relaxColumnCount: true,
      relaxQuotes: true,
      skipEmptyLines: true,
      skipRecordsWithEmptyValues: true,
      columns(header: string[]) {
        columnNames = header.map(name => name.toLowerCase());
        assertRequiredColumns(columnNames, requiredColumnNames);
        return columnNames;
      },
    }),
    async (records: AsyncIterable<CsvRecord>) => {
      for await (const record of records) {
        lastRecord = record;
        onRecord(record);
      }
    },
  );

  // An empty body never reaches the `columns` callback.
  assertRequiredColumns(columnNames, requiredColumnNames);

  const endsWithLineBreak = /[\r\n]$/.test(Buffer.from(lastChunk).toString());
  if (lastRecord && !endsWithLineBreak) {
    assertCompleteRecord(lastRecord, columnNames.length);
  }
}
