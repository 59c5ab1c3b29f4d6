/** No compiler sees this code in CI, so these check what they can: syntax, and shared names. */
import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import { XMLValidator } from 'fast-xml-parser';
import { basename, extname } from 'node:path';
import { APP_LINKS } from '@/domain/surfaces/appLinks';
import { system } from '@/locales/en/system';
import { colorsFor } from '@/theme/colors';
import { nativeFiles, readSource } from './files';
import sample from './sampleSnapshot.json';

registerDynamicLanguage({ swift, kotlin });

const sourceOf = (ending: string) => nativeFiles(ending).map(readSource).join('\n');
const captures = (text: string, pattern: RegExp) =>
  [...text.matchAll(pattern)].map((match) => match[1]);

/** The parser marks what it can't place as an error, and makes up an empty node for what is missing. */
function faultyLines(node): number[] {
  if (node.kind() === 'ERROR' || node.text() === '') return [node.range().start.line + 1];
  return node.children().flatMap(faultyLines);
}

describe.each([
  ['swift', '.swift'],
  ['kotlin', '.kt'],
])('%s syntax', (language, ending) => {
  it.each(nativeFiles(ending))('%s parses', (path) => {
    expect(faultyLines(parse(language, readSource(path)).root())).toEqual([]);
  });

  it('is found faulty when a bracket is missing', () => {
    const broken = readSource(nativeFiles(`Module${ending}`)[0]).replace(
      'definition()',
      'definition(',
    );
    expect(faultyLines(parse(language, broken).root())).not.toEqual([]);
  });
});

describe('the sample snapshot', () => {
  const KINDS = {
    String: 'string',
    Int: 'number',
    Double: 'number',
    Long: 'number',
    Face: 'object',
  };

  /** A type's stored fields, each with the kind of JSON value that it takes. */
  function fieldsOf(language: string, ending: string, typeName: string) {
    const declaration = parse(language, sourceOf(ending))
      .root()
      .find({
        rule: {
          kind: 'class_declaration',
          has: { kind: 'type_identifier', regex: `^${typeName}$` },
        },
      });
    const fields = declaration.text().matchAll(/^ {2}(?:let|val) (\w+): (\w+)/gm);
    return [...fields].map(([, name, type]) => [name, KINDS[type]]);
  }

  const kindsIn = (value: object) =>
    Object.entries(value).map(([name, field]) => [name, typeof field]);

  it('has exactly the fields that the watch decodes', () => {
    expect(fieldsOf('swift', 'Snapshot.swift', 'Snapshot')).toEqual(kindsIn(sample));
    expect(fieldsOf('swift', 'Snapshot.swift', 'Face')).toEqual(kindsIn(sample.fresh));
  });

  it('has the fields that the Android widget reads, which leaves out the body', () => {
    const { body, ...drawn } = sample.fresh;
    expect(fieldsOf('kotlin', 'Snapshot.kt', 'Snapshot')).toEqual(kindsIn(sample));
    expect(fieldsOf('kotlin', 'Snapshot.kt', 'Face')).toEqual(kindsIn(drawn));
    expect(captures(sourceOf('Snapshot.kt'), /json\.get\w+\("(\w+)"\)/g)).toEqual(
      Object.keys({ ...drawn, ...sample }),
    );
  });
});

it.each([
  ['ios-system', 'IosSystemModule.swift'],
  ['android-system', 'AndroidSystemModule.kt'],
])('%s defines the functions that its TypeScript declares', (module, nativeFile) => {
  const declared = captures(readSource(`modules/${module}/index.ts`), /^ {2}(\w+)\(/gm);
  expect(captures(sourceOf(nativeFile), /Function(?:<\w+>)?\("(\w+)"\)/g)).toEqual(declared);
});

it('native code opens the links that the app follows, and no others', () => {
  const code = ['.swift', '.kt', '.xml'].map(sourceOf).join('\n');
  expect(new Set(captures(code, /"(nadilo:\/\/[\w-]+)"/g))).toEqual(
    new Set(Object.values(APP_LINKS)),
  );
});

describe('words in Swift', () => {
  it('Siri’s phrases are the ones that are translated', () => {
    const phrases = captures(sourceOf('Shortcuts.swift'), /"([^"\n]*applicationName[^"\n]*)"/g);
    const spoken = phrases.map((phrase) => phrase.replace('\\(.applicationName)', 'Nadilo'));
    expect(spoken).toEqual(Object.values(system.siri));
  });

  it('every label is one that is translated', () => {
    const targets = nativeFiles('.swift').filter((path) => path.startsWith('targets'));
    const labels = captures(targets.map(readSource).join('\n'), /"([A-Z][a-z]+ [^"\\\n]+)"/g);
    expect(labels).toContain('Get my brief');
    expect(Object.values(system.labels)).toEqual(expect.arrayContaining(labels));
  });
});

describe('Android resources', () => {
  it.each(nativeFiles('.xml'))('%s is well formed', (path) => {
    expect(XMLValidator.validate(readSource(path))).toBe(true);
  });

  it('every one that is used is defined', () => {
    const xml = sourceOf('.xml');
    const files = [...nativeFiles('.xml'), ...nativeFiles('.png')];
    const defined = [
      ...files.map((path) => basename(path, extname(path))),
      ...captures(xml, /(?:@\+id\/| name=")(\w+)"/g),
    ];
    const used = [
      ...captures(xml, /[">]@\w+\/(\w+)/g),
      ...captures(sourceOf('.kt'), /(?<!\.)\bR\.\w+\.(\w+)/g),
    ];
    expect(used).toContain('widget_ring');
    expect(used.filter((name) => !defined.includes(name))).toEqual([]);
  });

  it.each([
    ['light', 'values/values.xml'],
    ['dark', 'values-night/values.xml'],
  ])('the widget’s %s colours are the theme’s', (scheme, file) => {
    const { accent, dialog, text } = colorsFor(scheme, 'teal');
    expect(captures(sourceOf(file), />(#\w+)</g)).toEqual([accent, dialog, text]);
  });
});
