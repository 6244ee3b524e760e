export function encodeAscii(text: string): number[] {
  return Array.from(text, (character) => character.charCodeAt(0));
}

export function hasBytesAt(bytes: Uint8Array, sequence: number[], byteOffset: number): boolean {
  return sequence.every((byte, index) => bytes[byteOffset + index] === byte);
}

/** Returns the offset of the first occurrence of sequence, or -1. */
export function findFirstOffset(bytes: Uint8Array, sequence: number[]): number {
  return bytes.findIndex((_byte, byteOffset) => hasBytesAt(bytes, sequence, byteOffset));
}

/** Returns the offset of the last occurrence of sequence, or -1. */
export function findLastOffset(bytes: Uint8Array, sequence: number[]): number {
  for (let byteOffset = bytes.length - sequence.length; byteOffset >= 0; byteOffset -= 1) {
    if (bytes[byteOffset] === sequence[0] && hasBytesAt(bytes, sequence, byteOffset)) {
      return byteOffset;
    }
  }
  return -1;
}
