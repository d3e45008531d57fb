const SLASH_BYTE = 0x2f;
const ENCRYPT_KEY_BYTES = new TextEncoder().encode('/Encrypt');

/** An encrypted PDF has `/Encrypt` in a trailer, which is never compressed but can be at any offset. */
export function isEncryptedPdf(content: Uint8Array): boolean {
  let slashIndex = content.indexOf(SLASH_BYTE);

  while (slashIndex !== -1) {
    if (ENCRYPT_KEY_BYTES.every((byte, offset) => content[slashIndex + offset] === byte)) {
      return true;
    }
    slashIndex = content.indexOf(SLASH_BYTE, slashIndex + 1);
  }
  return false;
}
