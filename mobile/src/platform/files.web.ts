import type { FileReply } from '@fleet/contracts';
import { getDocumentAsync } from 'expo-document-picker';
import { requireSize } from './file-size';

export async function pickFile(
  maxBytes: number,
): Promise<{ name: string; bytes: Uint8Array } | null> {
  const file = (await getDocumentAsync({ base64: false })).assets?.[0].file;
  if (!file) return null;
  requireSize(file.size, maxBytes);
  return { name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) };
}

/** A browser downloads it. */
export async function shareFile({ bytes, contentType, fileName }: FileReply): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([new Uint8Array(bytes)], { type: contentType }));
  link.download = fileName ?? 'export';
  link.click();
  URL.revokeObjectURL(link.href);
}
