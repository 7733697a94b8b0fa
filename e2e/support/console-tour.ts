import { waitFor } from '@fleet/backend/testing';
import type { Language } from '@fleet/contracts';
import type { Page, Request } from 'playwright-core';

/** Moves about an open console without reloading it, and knows when it has come to rest. */
export class ConsoleTour {
  private readonly pending = new Set<Request>();

  constructor(
    readonly page: Page,
    readonly language: Language,
  ) {
    page.on('request', (request) => {
      if (!/socket\.io|\/tiles\/|maplibre-gl-worker/.test(request.url())) this.pending.add(request);
    });
    page.on('requestfinished', (request) => this.pending.delete(request));
    page.on('requestfailed', (request) => this.pending.delete(request));
  }

  async goTo(path: string) {
    // By way of an empty page, which closes whatever the last visit left open.
    for (const each of ['/nowhere', path]) {
      await this.page.evaluate((to) => {
        history.pushState(history.state, '', to);
        dispatchEvent(new PopStateEvent('popstate', { state: history.state }));
      }, `/console${each}`);
      await this.page.locator('main h1').waitFor({ state: each === path ? 'visible' : 'detached' });
    }
    await this.rest();
  }

  /** Until nothing loads or moves. */
  async rest() {
    const isBusy = () =>
      this.page.evaluate(async () => {
        await document.fonts.ready;
        await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
        const loaders = document.querySelectorAll('.mantine-Skeleton-root, .mantine-Loader-root');
        const fades = document.getAnimations().filter((each) => each instanceof CSSTransition);
        return (
          [...loaders].some((loader) => loader.checkVisibility({ opacityProperty: true })) ||
          fades.length > 0
        );
      });
    await waitFor(async () => !(await isBusy()) && this.pending.size === 0);
  }
}

/** Runs in the page. Maps still load and lay out, but painting them without a graphics card takes seconds. */
export function skipMapPixels() {
  for (const method of ['clear', 'drawArrays', 'drawElements'])
    WebGL2RenderingContext.prototype[method] = () => undefined;
}
