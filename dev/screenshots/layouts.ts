export interface Layout {
  viewport: { width: number; height: number };
  safeAreaInsets: { top: number; bottom: number };
  fontScale: 1 | 2;
}

const REGULAR: Layout = {
  viewport: { width: 390, height: 844 },
  safeAreaInsets: { top: 47, bottom: 34 },
  fontScale: 1,
};

export const LAYOUTS = {
  regular: REGULAR,
  small: {
    viewport: { width: 320, height: 568 },
    safeAreaInsets: { top: 20, bottom: 0 },
    fontScale: 1,
  },
  'large-text': { ...REGULAR, fontScale: 2 },
} satisfies Record<string, Layout>;

export type LayoutName = keyof typeof LAYOUTS;

/**
 * Runs in the page. A browser has no system text size, so this applies what a phone at 200% would,
 * with the limits of `AppText`. Icons, SVG text, tab and graticule labels do not scale on a phone either.
 */
export function emulateLargeText(): void {
  const unscaledSelector = '[role="tablist"], [data-testid="graticule-labels"]';
  const scaledElements = new WeakSet<Element>();
  new MutationObserver(() => {
    for (const element of document.querySelectorAll<HTMLElement>(
      '[dir="auto"], [dir="auto"] > span, input',
    )) {
      if (scaledElements.has(element)) continue;
      scaledElements.add(element);
      const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
      if (fontFamily.includes('ionicons') || element.closest(unscaledSelector)) continue;
      const scale = parseFloat(fontSize) >= 24 ? 1.2 : 2;
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    }
  }).observe(document, { childList: true, subtree: true });
}
