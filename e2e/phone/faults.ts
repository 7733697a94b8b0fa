import type { Page } from 'playwright-core';

/** Runs in the page. React Native's boxes do not clip, so text that has no room spills or breaks. */
function findFaults() {
  const faults = new Set<string>();
  const top = [...document.querySelectorAll('[aria-modal="true"]')].at(-1) ?? document.body;
  const isShown = (element: Element) =>
    element.checkVisibility() && !element.closest('[aria-hidden="true"], .maplibregl-map');

  const controls =
    'button, input, textarea, [role=radio], [role=checkbox], [role=switch], [role=tab]';
  for (const control of [...top.querySelectorAll<HTMLElement>(controls)].filter(isShown)) {
    const { offsetWidth: width, offsetHeight: height } = control;
    if (Math.min(width, height) < 44)
      faults.add(`small target: ${control.ariaLabel ?? control.innerText} (${width}×${height})`);
  }

  /** The nearest card, button or pill, or else the screen. */
  function frameOf(element: Element): Element {
    const { backgroundColor, overflowX } = getComputedStyle(element);
    const isFrame = backgroundColor !== 'rgba(0, 0, 0, 0)' || overflowX !== 'visible';
    return isFrame ? element : frameOf(element.parentElement);
  }

  const walker = document.createTreeWalker(top, NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  while (walker.nextNode()) {
    const node = walker.currentNode;
    const { textContent: text, parentElement: holder } = node;
    if (!text.trim() || !isShown(holder)) continue;
    const [box, frame] = [holder.getBoundingClientRect(), frameOf(holder.parentElement)];
    const { left, right } = frame.getBoundingClientRect();
    const scrolls = getComputedStyle(frame).overflowX === 'auto';
    if (!scrolls && (box.left < left - 1 || box.right > right + 1)) faults.add(`spills: ${text}`);
    // Someone's long name may end in an ellipsis. A label or a plate may not.
    if (text.length < 24 && holder.scrollWidth > holder.clientWidth + 1) faults.add(`cut: ${text}`);
    for (const { 0: word, index } of text.matchAll(/[\p{L}\p{N}:]{2,}/gu)) {
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const lines = new Set([...range.getClientRects()].map((line) => Math.round(line.top)));
      if (lines.size > 1 && !text.includes('@')) faults.add(`broken word: ${word} in ${text}`);
    }
  }
  return [...faults];
}

/** Targets too small for a thumb, and text without the room that it needs. */
export const listPhoneFaults = (page: Page) => page.evaluate(findFaults);
