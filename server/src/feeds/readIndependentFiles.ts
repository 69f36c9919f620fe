import type { InvalidItem } from '@farol/core';
import { describeError } from '../describeError';
import type { ParsedFeed } from './feed';

/** Reads one file at a time. A file that fails is reported as an invalid item. Throws if all fail. */
export async function readIndependentFiles<FileId extends string, Data>(
  fileIds: readonly FileId[],
  readFile: (fileId: FileId) => Promise<ParsedFeed<Data>>,
): Promise<ParsedFeed<Data[]>> {
  const data: Data[] = [];
  let invalidItems: InvalidItem[] = [];
  for (const fileId of fileIds) {
    try {
      const parsedFile = await readFile(fileId);
      data.push(parsedFile.data);
      invalidItems = invalidItems.concat(parsedFile.invalidItems);
    } catch (error) {
      invalidItems.push({
        value: fileId,
        reason: `file ${fileId}: ${describeError(error)}`,
      });
    }
  }
  if (data.length === 0) {
    throw new Error(
      `all ${fileIds.length} files failed; ${invalidItems[0]?.reason}`,
    );
  }
  return { data, invalidItems };
}
