const GLB_MAGIC = 0x46546c67;
const GLB_VERSION = 2;
const JSON_CHUNK_TYPE = 0x4e4f534a;
const BINARY_CHUNK_TYPE = 0x004e4942;
const HEADER_BYTES = 12;
const CHUNK_HEADER_BYTES = 8;
const JSON_OFFSET = HEADER_BYTES + CHUNK_HEADER_BYTES;
const SPACE_CHARACTER = 0x20;

export function alignByteLength(byteLength: number): number {
  return Math.ceil(byteLength / 4) * 4;
}

/** The binary chunk holds `blocks` in order, each padded to `alignByteLength`. */
export function packGlb(json: object, blocks: readonly Uint8Array[]): Uint8Array {
  const jsonBytes = new TextEncoder().encode(JSON.stringify(json));
  const jsonEnd = JSON_OFFSET + alignByteLength(jsonBytes.length);
  const binaryLength = blocks.reduce((sum, block) => sum + alignByteLength(block.length), 0);
  const bytes = new Uint8Array(jsonEnd + CHUNK_HEADER_BYTES + binaryLength);
  const words = new Uint32Array(bytes.buffer);

  words.set([GLB_MAGIC, GLB_VERSION, bytes.length, jsonEnd - JSON_OFFSET, JSON_CHUNK_TYPE]);
  bytes.fill(SPACE_CHARACTER, JSON_OFFSET, jsonEnd).set(jsonBytes, JSON_OFFSET);
  words.set([binaryLength, BINARY_CHUNK_TYPE], jsonEnd / 4);
  let byteOffset = jsonEnd + CHUNK_HEADER_BYTES;
  for (const block of blocks) {
    bytes.set(block, byteOffset);
    byteOffset += alignByteLength(block.length);
  }
  return bytes;
}

/** Reads either form of glTF, whatever the file's extension. Throws if `bytes` is neither. */
export function unpackGltf(bytes: Uint8Array): { json: unknown; binaryChunk?: Uint8Array } {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  if (view.getUint32(0, true) !== GLB_MAGIC) return { json: JSON.parse(new TextDecoder().decode(bytes)) };
  const jsonEnd = JSON_OFFSET + view.getUint32(HEADER_BYTES, true);
  return {
    // Some writers pad with NUL instead of spaces.
    json: JSON.parse(new TextDecoder().decode(bytes.subarray(JSON_OFFSET, jsonEnd)).replaceAll('\0', '')),
    binaryChunk: bytes.subarray(jsonEnd + CHUNK_HEADER_BYTES),
  };
}
