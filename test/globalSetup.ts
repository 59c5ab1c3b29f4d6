import { PREREQUISITES } from './prerequisites';

/** Says once which tests will be skipped. In CI none may be. */
export default function reportMissingPrerequisites() {
  for (const [name, { present, remedy }] of Object.entries(PREREQUISITES)) {
    if (present) continue;
    if (process.env.CI) throw new Error(`CI must run the tests that need ${name}: ${remedy}.`);
    console.log(`\nSkipping the tests that need ${name}. To run them, ${remedy}.`);
  }
}
