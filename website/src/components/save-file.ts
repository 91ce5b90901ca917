// The browser reads the file after the click has returned.
const OBJECT_URL_LIFETIME_MS = 60_000;

export function downloadUrl(url: string, fileName: string): void {
  const link = document.createElement("a");
  link.href = url;
  link.download = fileName;
  link.click();
}

export function saveFile(file: File): void {
  const url = URL.createObjectURL(file);
  downloadUrl(url, file.name);
  setTimeout(() => URL.revokeObjectURL(url), OBJECT_URL_LIFETIME_MS);
}
