import { TextDecoder } from 'node:util';

// @exodus/bytes assumes a complete TextDecoder wherever Buffer exists.
globalThis.TextDecoder = TextDecoder;
