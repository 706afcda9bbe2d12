interface Fiber {
  return: Fiber | null;
  memoizedProps: {
    allowFontScaling?: boolean;
    maxFontSizeMultiplier?: number;
  } | null;
}

/**
 * Runs in the page, to imitate the phone's 200% text size. react-native-web
 * drops each text's scaling limit, so it is read from the React element.
 */
export function doubleTextSizeInPage(): void {
  const scaledElements = new WeakSet<Element>();
  const observer = new MutationObserver(() => {
    for (const element of document.querySelectorAll<HTMLElement>(
      '[dir="auto"], input',
    )) {
      if (scaledElements.has(element)) {
        continue;
      }
      scaledElements.add(element);
      const fiberEntry = Object.entries(element).find(([key]) =>
        key.startsWith('__reactFiber'),
      );
      let fiber: Fiber | null = fiberEntry?.[1] ?? null;
      let scale: number | undefined;
      for (; fiber !== null && scale === undefined; fiber = fiber.return) {
        const props = fiber.memoizedProps;
        scale =
          props?.allowFontScaling === false ? 1 : props?.maxFontSizeMultiplier;
      }
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.style.fontSize = `${(scale ?? 2) * parseFloat(fontSize)}px`;
      element.style.lineHeight = `${(scale ?? 2) * parseFloat(lineHeight)}px`;
    }
  });
  observer.observe(document.body, { childList: true, subtree: true });
  // This mutation makes the observer scale the text that is already there.
  document.body.append('');
}
