const FIGURE_PATTERN = /\d+(?:[.,]\d+)?(?:\s?(?:cm|mm|km|kg|°C|%)(?![a-z]))?/g;

/**
 * Returns a copy of `content` in which each string is replaced by its sorted figures, with their unit symbols.
 * Two translations give equal results only if they have the same structure and the same figures in each string.
 */
export function extractFigures(content: unknown): unknown {
  if (typeof content === 'string') {
    return (content.match(FIGURE_PATTERN) ?? [])
      .map(figure => figure.replace(',', '.').replace(/\s/, ''))
      .sort();
  }
  if (Array.isArray(content)) {
    return content.map(extractFigures);
  }
  if (typeof content === 'object' && content !== null) {
    return Object.fromEntries(
      Object.entries(content).map(([key, value]) => [
        key,
        extractFigures(value),
      ]),
    );
  }
  return content;
}
