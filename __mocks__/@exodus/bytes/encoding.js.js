/* global jest */
// Jest drops one extension from this file name to get the module name.
// With a global Buffer, the library assumes Node's TextDecoder and throws on Expo's UTF-8-only one.
// A phone has no Buffer, so the real module is loaded without it under the platform presets.
const nodeBuffer = globalThis.Buffer;
if (globalThis.expo) globalThis.Buffer = undefined;
try {
  module.exports = jest.requireActual('@exodus/bytes/encoding.js');
} finally {
  globalThis.Buffer = nodeBuffer;
}
