import type { FileReply } from '@fleet/contracts';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { requireSize } from './file-size';

/** Null when the person closes the picker. The bytes are left for the server to decode. */
export async function pickFile(
  maxBytes: number,
): Promise<{ name: string; bytes: Uint8Array } | null> {
  // No filter by type: Android apps give CSV files half a dozen different ones.
  const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
  if (!asset) return null;
  const copy = new File(asset.uri);
  try {
    requireSize(copy.size, maxBytes);
    return { name: asset.name, bytes: await copy.bytes() };
  } finally {
    copy.delete();
  }
}

export async function shareFile({ bytes, contentType, fileName }: FileReply): Promise<void> {
  const file = new File(Paths.cache, (fileName ?? 'export').replace(/[/\\]/g, '-'));
  file.create({ overwrite: true });
  file.write(bytes);
  // Android matches the type letter for letter, so a charset would hide the spreadsheet apps.
  await shareAsync(file.uri, { mimeType: contentType.split(';')[0] });
}
