interface Fiber {
  /** A string for a DOM element, otherwise a component. */
  type: unknown;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
  return: Fiber | null;
}

const TEXT_SELECTOR = '[dir="auto"], [dir="auto"] span, input, textarea';

/** react-native-web drops the font scaling props, so they are read from React's tree. */
function getMaxScale(element: Element): number {
  const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber')) ?? '';
  let fiber: Fiber | null = Reflect.get(element, fiberKey).return;
  for (; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
    if (fiber.memoizedProps?.allowFontScaling === false) return 1;
    if (fiber.memoizedProps?.maxFontSizeMultiplier)
      return fiber.memoizedProps.maxFontSizeMultiplier;
  }
  const parentText = element.parentElement?.closest(TEXT_SELECTOR);
  return parentText ? getMaxScale(parentText) : Infinity;
}

function createRule(element: HTMLElement, index: number, fontScale: number): string {
  const scale = Math.min(fontScale, getMaxScale(element));
  const { fontSize, lineHeight } = getComputedStyle(element);
  const scaleLength = (length: string): string =>
    length === 'normal' ? length : `${parseFloat(length) * scale}px`;
  element.dataset.textIndex = String(index);
  return `[data-text-index="${index}"] {
    font-size: ${scaleLength(fontSize)} !important;
    line-height: ${scaleLength(lineHeight)} !important;
  }`;
}

/** Imitates a phone's text size setting, which a browser lacks. */
export function scaleText(fontScale: number): void {
  const styleElement = document.head.appendChild(document.createElement('style'));
  const updateRules = (): void => {
    styleElement.textContent = '';
    styleElement.textContent = Array.from(document.querySelectorAll<HTMLElement>(TEXT_SELECTOR))
      .map((element, index) => createRule(element, index, fontScale))
      .join('\n');
  };
  new MutationObserver(updateRules).observe(document.body, {
    childList: true,
    subtree: true,
    attributeFilter: ['class'],
  });
}
