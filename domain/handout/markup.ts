/** HTML that this code wrote. Any plain string is text. */
export interface Markup {
  source: string;
}

type Content = string | Markup | Content[];

function sourceOf(content: Content): string {
  if (Array.isArray(content)) return content.map(sourceOf).join('');
  if (typeof content !== 'string') return content.source;
  return content.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template whose strings are escaped, so that what a user typed can never become a tag. */
export function markup(template: TemplateStringsArray, ...contents: Content[]): Markup {
  return { source: String.raw(template, ...contents.map(sourceOf)) };
}
