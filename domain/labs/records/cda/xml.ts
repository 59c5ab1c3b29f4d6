import { XMLParser } from 'fast-xml-parser';
import { LabFileError } from '@/domain/labs/refusal';

export interface XmlElement {
  name: string;
  attributes: Partial<Record<string, string>>;
  children: XmlElement[];
  /** Set on the nodes named "#text". */
  text: string;
}

/** As the parser gives it: the tag's name leads to its children, and ":@" to its attributes. */
type ParsedNode = Record<string, ParsedNode[]> & {
  ':@'?: Record<string, string>;
  '#text'?: string;
};

const NAMED_ENTITIES: Record<string, string> = { lt: '<', gt: '>', amp: '&', quot: '"', apos: "'" };
const ENTITY = /&(?:(lt|gt|amp|quot|apos)|#(\d{1,5}|x[\da-fA-F]{1,4}));/g;

// Entities stay off, so that a document can't define its own and expand them without end.
const parser = new XMLParser({
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  parseTagValue: false,
  processEntities: false,
  ignoreDeclaration: true,
  ignorePiTags: true,
  jPath: false,
});

const unescape = (text: string): string =>
  text.replace(
    ENTITY,
    (_, name: string, code: string) =>
      NAMED_ENTITIES[name] ?? String.fromCodePoint(Number(`0${code}`)),
  );

function toElement(node: ParsedNode): XmlElement {
  const name = Object.keys(node).find((key) => key !== ':@') ?? '';
  const attributes = node[':@'] ?? {};
  for (const [key, value] of Object.entries(attributes)) attributes[key] = unescape(value);
  const children = name === '#text' ? [] : (node[name] ?? []).map(toElement);
  return { name, attributes, children, text: unescape(node['#text'] ?? '') };
}

function parseRoots(text: string): XmlElement[] {
  try {
    const nodes: ParsedNode[] = parser.parse(text);
    return nodes.map(toElement).filter(({ name }) => name !== '#text');
  } catch (cause) {
    throw new LabFileError('damaged', { cause });
  }
}

/** The document, whose children are its top elements. */
export function parseXml(text: string): XmlElement {
  const roots = parseRoots(text);
  // The parser accepts a file that was cut short, which would lose results without a word.
  const last = roots.at(-1);
  const lastClosed = /^<\/(?:[\w.-]+:)?([^\s>]+)\s*>/.exec(text.slice(text.lastIndexOf('</')))?.[1];
  if (!last || (last.children.length > 0 && last.name !== lastClosed))
    throw new LabFileError('damaged');
  return { name: '#document', attributes: {}, children: roots, text: '' };
}

export function childrenNamed(parent: XmlElement | undefined, name: string): XmlElement[] {
  return parent?.children.filter((element) => element.name === name) ?? [];
}

/** Follows the first child of each name in turn. */
export function child(parent: XmlElement | undefined, ...path: string[]): XmlElement | undefined {
  return path.reduce(
    (element, name) => element?.children.find((next) => next.name === name),
    parent,
  );
}

export function textOf(element: XmlElement | undefined): string {
  return element ? element.text || element.children.map(textOf).join(' ').trim() : '';
}

export function elementsById(root: XmlElement): Map<string, XmlElement> {
  const byId = new Map<string, XmlElement>();
  const visit = (element: XmlElement): void => {
    if (element.attributes.ID) byId.set(element.attributes.ID, element);
    element.children.forEach(visit);
  };
  visit(root);
  return byId;
}
