/** HTML that is safe to embed as it is. Only `markup` should construct one from variable text. */
export class Markup {
  constructor(readonly source: string) {}
}

type Embeddable = Markup | readonly Embeddable[] | string | false | null | undefined;

function serialize(value: Embeddable): string {
  if (!value) return '';
  if (value instanceof Markup) return value.source;
  if (typeof value !== 'string') return value.map(serialize).join('');
  return value.replace(/[&<>"]/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template tag that escapes every embedded string and omits false, null and undefined. */
export function markup(literals: TemplateStringsArray, ...values: Embeddable[]): Markup {
  return new Markup(literals.map((literal, index) => literal + serialize(values[index])).join(''));
}
