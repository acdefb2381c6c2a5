/** Saves a file from a browser. For the web twins only. */

const START_WITHIN_MS = 60_000;

export function download(name: string, content: Blob): void {
  const link = document.createElement('a');
  link.download = name;
  link.href = URL.createObjectURL(content);
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), START_WITHIN_MS);
}
