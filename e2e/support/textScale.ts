/**
 * Runs in the page. A browser has no system text size, so this resizes every text as a phone does: by `textScale`,
 * within its `allowFontScaling`, `maxFontSizeMultiplier` and `adjustsFontSizeToFit` props.
 */
export function applyTextScale(textScale) {
  /** react-native-web keeps these props out of the DOM. Nested text inherits them, as on a phone. */
  function getTextProp(element, propName) {
    let fiber = element[Object.keys(element).find(key => key.startsWith('__reactFiber$'))];
    while (fiber.return && fiber.memoizedProps?.[propName] === undefined) {
      fiber = fiber.return;
    }
    return fiber.memoizedProps?.[propName];
  }

  function getScaledStyle(element) {
    const maxScale =
      getTextProp(element, 'allowFontScaling') === false ? 1 : getTextProp(element, 'maxFontSizeMultiplier');
    const scale = Math.min(textScale, maxScale ?? Infinity);
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { fontSize: `${parseFloat(fontSize) * scale}px`, lineHeight: `${parseFloat(lineHeight) * scale}px` };
  }

  function shrinkToFit(element) {
    const { fontSize } = getComputedStyle(element);
    element.style.fontSize = `${Math.floor((parseFloat(fontSize) * element.clientWidth) / element.scrollWidth)}px`;
  }

  const selector = '#root :is([dir=auto], [dir=auto] span, input, textarea):not([data-original-text-style])';
  const texts = [...document.querySelectorAll(selector)];
  const fittedTexts = texts.filter(element => getTextProp(element, 'adjustsFontSizeToFit'));
  const resizedTexts = textScale === 1 ? fittedTexts : texts;
  // Nested text inherits its size, so every size is read before the first one changes.
  const scaledStyles = resizedTexts.map(getScaledStyle);
  resizedTexts.forEach(({ dataset, style }, index) => {
    dataset.originalTextStyle = JSON.stringify({ fontSize: style.fontSize, lineHeight: style.lineHeight });
    Object.assign(style, scaledStyles[index]);
  });
  fittedTexts.forEach(shrinkToFit);
}

/** Runs in the page. Call it before React renders another size, which the stored style would overwrite. */
export function restoreTextSizes() {
  for (const element of document.querySelectorAll('[data-original-text-style]')) {
    Object.assign(element.style, JSON.parse(element.dataset.originalTextStyle));
    delete element.dataset.originalTextStyle;
  }
}
