/** Compares versions of the form MAJOR.MINOR.PATCH. A missing part is 0. */
export function isVersionBelow(version: string, minimumVersion: string): boolean {
  const parts = version.split('.').map(Number);

  for (const [index, minimumPart] of minimumVersion.split('.').map(Number).entries()) {
    const part = parts[index] ?? 0;
    if (part !== minimumPart) return part < minimumPart;
  }
  return false;
}
