import type { SharedFile } from '@/services/sharing/types';

export function createFakeSharing() {
  const files: SharedFile[] = [];
  const texts: string[] = [];
  return {
    shareFile: async (file: SharedFile) => void files.push(file),
    shareText: async (text: string) => void texts.push(text),
    files,
    texts,
  };
}
