// These work on tokens, not on a syntax tree, so that they also update half-written source.

const STRING_LITERAL = String.raw`"(?:\\.|[^"\\])*"|'(?:\\.|[^'\\])*'`;
const TOKEN = new RegExp(String.raw`${STRING_LITERAL}|\w+`, 'g');
const LIQUID_MARKUP = /{{.*?}}|{%.*?%}/gs;

function replaceToken(
  source: string,
  oldToken: string,
  newToken: string,
  isReference: (textBefore: string, textAfter: string) => boolean = () => true,
): string {
  return source.replace(TOKEN, (token: string, offset: number) =>
    token === oldToken &&
    isReference(
      source.slice(0, offset).trimEnd(),
      source.slice(offset + token.length).trimStart(),
    )
      ? newToken
      : token,
  );
}

export function renameVariable(
  expression: string,
  oldKey: string,
  newKey: string,
): string {
  return replaceToken(
    expression,
    oldKey,
    newKey,
    (before, after) => !before.endsWith('.') && !after.startsWith('('),
  );
}

export function renameMember(
  expression: string,
  oldKey: string,
  newKey: string,
): string {
  return replaceToken(
    expression,
    oldKey,
    newKey,
    (before, after) => before.endsWith('.') && !after.startsWith('('),
  );
}

export function renameStringLiteral(
  expression: string,
  oldText: string,
  newText: string,
): string {
  return [JSON.stringify(oldText), `'${oldText}'`].reduce(
    (source, literal) => replaceToken(source, literal, JSON.stringify(newText)),
    expression,
  );
}

export function hasIdentifier(expression: string, name: string): boolean {
  return expression.match(TOKEN)?.includes(name) ?? false;
}

/** Leaves prose, properties, filter names and tag names alone. */
export function renamePlaceholder(
  template: string,
  oldKey: string,
  newKey: string,
): string {
  return template.replace(LIQUID_MARKUP, markup =>
    replaceToken(
      markup,
      oldKey,
      newKey,
      before => !/(\.|\||{%-?)$/.test(before),
    ),
  );
}
