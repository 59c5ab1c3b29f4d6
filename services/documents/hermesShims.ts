// pdf.js uses Iterator and these of its helpers, and Hermes has none of them.
import 'core-js/es/iterator/every';
import 'core-js/es/iterator/filter';
import 'core-js/es/iterator/find';
import 'core-js/es/iterator/flat-map';
import 'core-js/es/iterator/for-each';
import 'core-js/es/iterator/map';
import 'core-js/es/iterator/reduce';
import 'core-js/es/iterator/some';
import 'core-js/es/iterator/to-array';

// pdf.js passes null as the options. Expo's structuredClone throws on that, and the PDF never opens.
const clone = globalThis.structuredClone;
globalThis.structuredClone = (value, options) => clone(value, options ?? undefined);
