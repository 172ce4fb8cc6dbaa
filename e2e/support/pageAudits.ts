// These functions run in the page through `page.evaluate`, so each is self-contained.

/** Lists controls without a name, with a missing state, or smaller than 44 pt. */
export function findControlFaults() {
  const selector =
    'button, input, [tabindex="0"], [role=button], [role=switch], [role=radio], [role=tab], [role=slider]';
  const stateAttributes = {
    switch: 'aria-checked',
    radio: 'aria-checked',
    tab: 'aria-selected',
    slider: 'aria-valuenow',
  };
  return [...document.querySelectorAll(selector)]
    .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'))
    .flatMap((element) => {
      const { ariaLabel, role, offsetWidth, offsetHeight, tagName } = element;
      const stateAttribute = stateAttributes[role];
      return [
        !ariaLabel && `no name: ${element.outerHTML.slice(0, 120)}`,
        !role && tagName !== 'INPUT' && `no role: ${ariaLabel}`,
        stateAttribute && !element.hasAttribute(stateAttribute) && `no state: ${ariaLabel}`,
        Math.min(offsetWidth, offsetHeight) < 44 && `${offsetWidth}×${offsetHeight}: ${ariaLabel}`,
      ].filter(Boolean);
    });
}

/** Lists each enabled text with its colour, its opacity and the colours behind it. */
export function listTextColors() {
  const getAncestors = (element) =>
    element ? [element, ...getAncestors(element.parentElement)] : [];
  const sheetBackground = document.querySelector('[data-testid=sheet-background]');
  return [...document.querySelectorAll('[dir=auto]')]
    .filter((element) => element.checkVisibility() && element.textContent.trim() !== '')
    .filter((element) => !element.closest('[aria-hidden=true], [aria-disabled=true]'))
    .map((element) => {
      const ancestors = getAncestors(element).map((ancestor) =>
        ancestor.role === 'dialog' ? sheetBackground : ancestor,
      );
      const styles = ancestors.map((ancestor) => getComputedStyle(ancestor));
      const backgroundIndex = styles.findIndex(
        (style) => style.backgroundImage !== 'none' || style.backgroundColor.startsWith('rgb('),
      );
      const { backgroundImage, backgroundColor } = styles[backgroundIndex];
      return {
        text: element.textContent,
        color: styles[0].color,
        opacity: styles
          .slice(0, backgroundIndex)
          .reduce((product, style) => product * style.opacity, 1),
        backgrounds: backgroundImage.match(/rgba?\(.*?\)/g) ?? [backgroundColor],
      };
    });
}

/** Applies a 200% system text size as a phone does, within each text's own scaling props. */
export function doubleTextSize() {
  for (const element of document.querySelectorAll('[dir=auto], input')) {
    if (element.dataset.scaled) continue;
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
    const getScale = (fiber) => {
      if (!fiber || (fiber.stateNode instanceof Element && fiber.stateNode !== element)) return 2;
      if (fiber.memoizedProps?.allowFontScaling === false) return 1;
      return fiber.memoizedProps?.maxFontSizeMultiplier ?? getScale(fiber.return);
    };
    const fontSize = parseFloat(getComputedStyle(element).fontSize) * getScale(element[fiberKey]);
    element.style.setProperty('font-size', `${fontSize}px`, 'important');
    element.dataset.scaled = 'true';
  }
}

/** Lists texts that spill out of their control, or past the side of the window. */
export function findOverflowingTexts() {
  const tolerance = 2;
  return [...document.querySelectorAll('[dir=auto]')]
    .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'))
    .filter((element) => !getComputedStyle(element).fontFamily.includes('Barlow'))
    .filter((element) => {
      const text = element.getBoundingClientRect();
      const control = element
        .closest('button, [role=radio], [role=tab], [role=switch]')
        ?.getBoundingClientRect();
      const bounds = control ?? { left: 0, right: innerWidth, top: -Infinity, bottom: Infinity };
      const overflow = Math.max(
        bounds.left - text.left,
        text.right - bounds.right,
        bounds.top - text.top,
        text.bottom - bounds.bottom,
      );
      return overflow > tolerance;
    })
    .map((element) => element.textContent);
}
