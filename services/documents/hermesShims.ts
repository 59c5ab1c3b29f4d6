// pdf.js extends Iterator.prototype as it loads, and Hermes has no Iterator.
import 'core-js/es/iterator';

// pdf.js passes null as the options. Expo's structuredClone throws on that, and the PDF never opens.
const clone = globalThis.structuredClone;
globalThis.structuredClone = (value, options) => clone(value, options ?? undefined);
