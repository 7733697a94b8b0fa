import AxeBuilder from '@axe-core/playwright';
import type { Page } from 'playwright-core';

/** What axe finds against WCAG 2.1 AA. */
export async function listAccessFaults(page: Page) {
  // Loading axe takes longer than running it, so a page that has it is not given it again.
  const axeSource = (await page.evaluate(() => 'axe' in window)) ? ';' : undefined;
  const { violations } = await new AxeBuilder({ page, axeSource })
    // Otherwise axe opens a second tab for every check, which only pages with frames need.
    .setLegacyMode()
    .options({ resultTypes: ['violations'], runOnly: ['wcag2a', 'wcag2aa', 'wcag21aa'] })
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`),
  );
}

/** Runs in the page. Text that ends in an ellipsis was shortened on purpose. */
function findLayoutFaults() {
  const faults = new Set<string>();
  const root = document.documentElement;
  if (root.scrollWidth > root.clientWidth) faults.add('overflow: the page scrolls sideways');
  for (const table of document.querySelectorAll('table')) {
    if (table.offsetWidth > table.parentElement.clientWidth + 1)
      faults.add(`overflow: the table of ${table.innerText.slice(0, 40).replace(/\s+/g, ' ')}`);
  }

  function isClipped(text: DOMRect, from: Element) {
    // A line's box is much taller than Cairo's letters.
    const slack = text.height / 3;
    let [checksX, checksY] = [true, true];
    for (let element = from; element !== document.body; element = element.parentElement) {
      const style = getComputedStyle(element);
      const box = element.getBoundingClientRect();
      const isForScreenReaders = box.width === 1 && box.height === 1;
      if (isForScreenReaders || style.textOverflow === 'ellipsis') return false;
      if (style.webkitLineClamp !== 'none') return false;
      checksX &&= !/auto|scroll/.test(style.overflowX);
      checksY &&= !/auto|scroll/.test(style.overflowY);
      const cutsX = text.left < box.left - 1 || text.right > box.right + 1;
      const cutsY = text.top + slack < box.top || text.bottom - slack > box.bottom;
      if (checksX && cutsX && style.overflowX !== 'visible') return true;
      if (checksY && cutsY && style.overflowY !== 'visible') return true;
      if (style.position === 'fixed') return false;
    }
    return false;
  }

  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  while (walker.nextNode()) {
    const { textContent, parentElement } = walker.currentNode;
    const isShown = parentElement.checkVisibility({
      opacityProperty: true,
      visibilityProperty: true,
    });
    if (!isShown || !textContent.trim()) continue;
    if (parentElement.closest('[aria-hidden="true"], .maplibregl-map')) continue;
    range.selectNodeContents(walker.currentNode);
    if (isClipped(range.getBoundingClientRect(), parentElement))
      faults.add(`clipped: ${textContent.slice(0, 60)}`);
  }
  return [...faults];
}

const rawText = new RegExp(
  [
    /\[missing .*?\]/,
    /%\{\w+\}/,
    /\b(undefined|null|NaN|Infinity|Invalid Date)\b|\[object \w+\]/,
    // A key, state or error code, such as `lineFull` or `no_show`.
    /(?<![\w@.-])[a-z]{2,}([A-Z][a-z]+|_[a-z]+)+(?![\w@-])/,
    /\b[\da-f]{8}-[\da-f]{4}-[\da-f-]{22}\b/,
    /\b\d{4}-\d\d-\d\dT[\d:.]+Z/,
  ]
    .map(({ source }) => source)
    .join('|'),
  'g',
);

/** Overflow, clipped text, and keys, codes or ids shown in place of words. */
export async function listTextFaults(page: Page) {
  const text = await page.locator('body').innerText();
  const raw = new Set(text.match(rawText));
  return [...(await page.evaluate(findLayoutFaults)), ...[...raw].map((each) => `raw: ${each}`)];
}

/** Everything that a screen must be free of, as it stands now. */
export async function listScreenFaults(page: Page) {
  return [...(await listTextFaults(page)), ...(await listAccessFaults(page))];
}

/** Adds what a page logs as an error, a refused request included, to `faults`. */
export function watchConsoleErrors(page: Page, faults: string[]) {
  page.on('console', (message) => {
    if (message.type() === 'error')
      faults.push(`console: ${message.text().slice(0, 200)} (${message.location().url})`);
  });
}
