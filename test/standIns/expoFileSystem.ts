/** File contents by URI. A copy holds the URI of its source. */
export const files = new Map<string, string>();

export class File {
  uri: string;

  constructor(...segments: string[]) {
    this.uri = segments.join('');
  }

  get exists() {
    return files.has(this.uri);
  }

  async text() {
    return files.get(this.uri);
  }

  write(content: string) {
    files.set(this.uri, content);
  }

  async copy(destination: File, { overwrite = false } = {}) {
    if (destination.exists && !overwrite) throw new Error(`${destination.uri} already exists`);
    destination.write(this.uri);
  }
}
