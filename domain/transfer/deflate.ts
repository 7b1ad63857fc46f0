import {Deflate, Inflate} from 'fflate';

const asStream = (
  Codec: new (ondata: (bytes: Uint8Array) => void) => Deflate | Inflate,
) =>
  class extends TransformStream<Uint8Array, Uint8Array> {
    constructor() {
      let codec: Deflate | Inflate;
      super({
        start(controller) {
          codec = new Codec(bytes => controller.enqueue(bytes));
        },
        transform: bytes => codec.push(bytes),
        flush: () => codec.push(new Uint8Array(), true),
      });
    }
  };

/**
 * A phone has no compression streams, and the inflate that zip.js brings in
 * their place garbles some large files. These serve everywhere, so that tests
 * run what a phone runs.
 */
export const DEFLATE = {
  useCompressionStream: false,
  CompressionStreamZlib: asStream(Deflate),
  DecompressionStreamZlib: asStream(Inflate),
};
