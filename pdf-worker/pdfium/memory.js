// The heap's typed arrays are replaced when it grows, so none is kept across a PDFium call.

/** Calls `callback(pointer)` with a temporary buffer in the wasm heap. */
export function withBuffer(pdfium, byteCount, callback) {
  const {malloc, free} = pdfium.pdfium.wasmExports;
  const pointer = malloc(byteCount);
  if (!pointer) {
    throw new RangeError(`Cannot allocate ${byteCount} bytes in the wasm heap`);
  }
  try {
    return callback(pointer);
  } finally {
    free(pointer);
  }
}

/** Reads a string from a PDFium function that takes `(buffer, byteCount)` and returns the size it needs. */
export function readUtf16String(pdfium, fillBuffer) {
  const byteCount = fillBuffer(0, 0);
  if (byteCount === 0) {
    return '';
  }
  return withBuffer(pdfium, byteCount, pointer => {
    fillBuffer(pointer, byteCount);
    return pdfium.pdfium.UTF16ToString(pointer);
  });
}

/** Reads `count` consecutive values of an Emscripten type: 'float' or 'double'. */
export function readValues(pdfium, pointer, type, count) {
  const byteCount = type === 'double' ? 8 : 4;
  return Array.from({length: count}, (_, index) =>
    pdfium.pdfium.getValue(pointer + index * byteCount, type),
  );
}
