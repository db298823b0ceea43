import { exportText } from '@/lib/backup/export';
import { readExport } from '@/lib/backup/read-export';
import { restore } from '@/lib/backup/restore';
import { read } from '@/lib/db';

export function fileOf(content) {
  const bytes = Buffer.from(
    typeof content === 'string' || Buffer.isBuffer(content) ? content : JSON.stringify(content),
  );
  return { size: bytes.length, arrayBuffer: async () => new Uint8Array(bytes).buffer };
}

export const restoreFrom = async (content) => restore(await readExport(fileOf(content)));

export const exportedRecords = async () => JSON.parse(await read(exportText)).records;
