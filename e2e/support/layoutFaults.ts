import type { Locator } from '@playwright/test';

/**
 * What a reader would call broken inside `root`: text that is cut off, split mid-word or over other
 * text, anything that scrolls sideways, and targets under 44 points.
 */
export function layoutFaults(root: Locator) {
  return root.evaluate((root) => {
    const faults: string[] = [];
    const words: { text: string; box: DOMRect; scroller: Element | null }[] = [];
    const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);

    while (walker.nextNode()) {
      const parent = walker.currentNode.parentElement!;
      // Icons are glyphs of a font, and drawings place their own labels.
      const isDrawn = parent.closest('svg, [aria-label="Circle of fifths"]');
      if (isDrawn || !parent.checkVisibility({ visibilityProperty: true })) continue;
      let scroller: Element | null = parent;
      // Text may pass under what is pinned, as it does under what lies outside its scroll view.
      const isLayer = ({ overflowY, position }: CSSStyleDeclaration) =>
        overflowY === 'auto' || position === 'sticky';
      while (scroller && !isLayer(getComputedStyle(scroller))) {
        scroller = scroller.parentElement;
      }
      const frame = (parent.closest('button, [role=radio]') ?? root).getBoundingClientRect();
      for (const word of walker.currentNode.textContent!.matchAll(/[\w♯♭°]+/g)) {
        const range = new Range();
        range.setStart(walker.currentNode, word.index);
        range.setEnd(walker.currentNode, word.index + word[0].length);
        const box = range.getBoundingClientRect();
        const lines = new Set([...range.getClientRects()].map(({ top }) => Math.round(top)));
        const isEllipsized = parent.clientWidth > 0 && parent.scrollWidth > parent.clientWidth + 1;
        if (lines.size > 1) faults.push(`"${word[0]}" is split`);
        if (isEllipsized || box.left < frame.left - 1 || box.right > frame.right + 1) {
          faults.push(`"${word[0]}" is cut off`);
        }
        words.push({ text: word[0], box, scroller });
      }
    }

    for (const [index, one] of words.entries()) {
      for (const { text, box, scroller } of words.slice(index + 1)) {
        const across = Math.min(one.box.right, box.right) - Math.max(one.box.left, box.left);
        const down = Math.min(one.box.bottom, box.bottom) - Math.max(one.box.top, box.top);
        // A font's own box may stand a little taller than its line.
        const isOver = across > 1 && down > Math.min(one.box.height, box.height) / 4;
        if (isOver && scroller === one.scroller) faults.push(`"${one.text}" overlaps "${text}"`);
      }
    }

    for (const element of [document.documentElement, ...root.querySelectorAll<HTMLElement>('*')]) {
      if (!element.checkVisibility({ visibilityProperty: true })) continue;
      const scrolls = element.tagName === 'HTML' || getComputedStyle(element).overflowY === 'auto';
      if (scrolls && element.scrollWidth > element.clientWidth) faults.push('scrolls sideways');
      if (!element.matches('button, [role=radio], [role=slider]')) continue;
      // Twelve segments of a ring cannot each be 44 points wide on the narrowest phones.
      const circle = element.closest<HTMLElement>('[aria-label="Circle of fifths"]');
      if (circle && circle.offsetWidth < 310) continue;
      if (Math.min(element.offsetWidth, element.offsetHeight) < 44) {
        faults.push(`"${element.ariaLabel ?? element.textContent}" is too small to tap`);
      }
    }
    return faults;
  });
}
