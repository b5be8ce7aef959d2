import { existsSync, readFileSync, writeFileSync } from 'node:fs';

/** Leaves an identical file untouched, so that a running Metro does not reload it. */
export function writeFileIfChanged(filePath: string, content: string | Buffer): void {
  if (existsSync(filePath) && readFileSync(filePath).equals(Buffer.from(content))) return;
  writeFileSync(filePath, content);
}
