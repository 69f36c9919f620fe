import type { Page } from '@playwright/test';

/** Runs in the browser, so it can use nothing from this module's scope. */
function inspectTextLayout(): string[] {
  const TOLERANCE_PX = 1;

  function getLineRects(node: Text, start = 0, end = node.length): DOMRect[] {
    const range = document.createRange();
    range.setStart(node, start);
    range.setEnd(node, end);
    return [...range.getClientRects()];
  }

  function isTruncated(element: Element): boolean {
    return (
      getComputedStyle(element).overflow !== 'visible' &&
      (element.scrollWidth > element.clientWidth ||
        element.scrollHeight > element.clientHeight + TOLERANCE_PX)
    );
  }

  /** A scroll view ends the search along its own axis. */
  function isOutsideAncestor(
    rect: DOMRect,
    ancestor: Element | null,
    axis: 'X' | 'Y',
  ): boolean {
    if (
      !ancestor ||
      /auto|scroll/.test(getComputedStyle(ancestor)[`overflow${axis}`])
    ) {
      return false;
    }
    const bounds = ancestor.getBoundingClientRect();
    const overflowPx =
      axis === 'X'
        ? Math.max(bounds.left - rect.left, rect.right - bounds.right)
        : Math.max(bounds.top - rect.top, rect.bottom - bounds.bottom);
    const hasBox = bounds.width > 0 && bounds.height > 0;
    return (
      (hasBox && overflowPx > TOLERANCE_PX) ||
      isOutsideAncestor(rect, ancestor.parentElement, axis)
    );
  }

  function findProblem(node: Text, element: Element): string | null {
    if (isTruncated(element)) {
      return `truncated: ${node.data}`;
    }
    for (const { 0: word, index } of node.data.matchAll(/[\p{L}\p{N}]+/gu)) {
      const rects = getLineRects(node, index, index + word.length);
      if (new Set(rects.map(rect => rect.top)).size > 1) {
        return `broken word: ${word}`;
      }
      if (
        rects.some(
          rect =>
            isOutsideAncestor(rect, element, 'X') ||
            isOutsideAncestor(rect, element, 'Y'),
        )
      ) {
        return `overflowing: ${node.data}`;
      }
    }
    return null;
  }

  const root = document.querySelector('[aria-modal]') ?? document.body;
  return [...root.querySelectorAll('*')]
    .filter(
      element =>
        !element.closest(
          '[aria-hidden="true"], svg, textarea, [data-testid="map"]',
        ),
    )
    .flatMap(element =>
      [...element.childNodes]
        .filter(node => node instanceof Text)
        .flatMap(node => findProblem(node, element) ?? []),
    );
}

/** Lists text that is truncated, that overflows its container, or that wraps inside a word. */
export function listTextLayoutProblems(page: Page): Promise<string[]> {
  return page.evaluate(inspectTextLayout);
}
