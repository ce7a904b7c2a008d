import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { applyTextScale, restoreTextSizes } from './textScale';

const { SCREENSHOT_DIRECTORY, SCREENSHOT_PHONES = 'regular,small,large-text' } = process.env;

const PHONES = [
  { name: 'regular', viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 }, textScale: 1 },
  { name: 'small', viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 }, textScale: 1 },
  // The last phone's insets stay in effect, so they equal the first phone's.
  { name: 'large-text', viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 }, textScale: 2 },
].filter(({ name }) => SCREENSHOT_PHONES.split(',').includes(name));

/** These rules concern keyboard use of a web page and its video captions, and have no equivalent on a phone. */
const BROWSER_ONLY_RULES = ['scrollable-region-focusable', 'aria-hidden-focus', 'video-caption'];

/** Layout events and sheet animations need several frames to follow a change. */
async function waitForStableLayout(page) {
  await page.evaluate(async () => {
    let previousHtml;
    let stableFrameCount = 0;
    for (let frameCount = 0; stableFrameCount < 4 && frameCount < 40; frameCount += 1) {
      await new Promise(requestAnimationFrame);
      // The browser reports new safe area insets at the end of a CSS transition.
      const isInTransition = document.getAnimations().some(animation => animation instanceof CSSTransition);
      stableFrameCount = !isInTransition && document.body.innerHTML === previousHtml ? stableFrameCount + 1 : 0;
      previousHtml = document.body.innerHTML;
    }
  });
}

async function setFontScale(page, textScale) {
  await page.evaluate(fontScale => {
    document.body.dataset.fontScale = fontScale;
    visualViewport.dispatchEvent(new Event('resize'));
  }, textScale);
  await waitForStableLayout(page);
}

async function resizeTexts(page, textScale) {
  // Larger text changes the layout, and a list can then mount other rows, which take a second pass.
  for (let passCount = textScale === 1 ? 1 : 2; passCount > 0; passCount -= 1) {
    await page.evaluate(applyTextScale, textScale);
    await waitForStableLayout(page);
  }
}

async function saveScreenshots(page, fileName) {
  const devTools = await page.context().newCDPSession(page);
  const originalViewport = page.viewportSize();
  const isLandscape = originalViewport.width > originalViewport.height;
  for (const { name, viewport, insets, textScale } of PHONES) {
    const size = isLandscape ? { width: viewport.height, height: viewport.width } : viewport;
    // An open sheet applies new insets only at the next change of the window's height.
    await page.setViewportSize({ ...size, height: size.height - 1 });
    await devTools.send('Emulation.setSafeAreaInsetsOverride', {
      insets: isLandscape ? { left: insets.top, right: insets.top } : insets,
    });
    await waitForStableLayout(page);
    await page.setViewportSize(size);
    await setFontScale(page, textScale);
    await resizeTexts(page, textScale);
    await page.screenshot({ path: `${SCREENSHOT_DIRECTORY}/${name}/${fileName}` });
    await page.evaluate(restoreTextSizes);
  }
  await setFontScale(page, 1);
  await page.setViewportSize(originalViewport);
}

async function findAccessibilityViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    .disableRules(BROWSER_ONLY_RULES)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.failureSummary} ${node.html.slice(-200)}`),
  );
}

/** Runs axe on the current screen in both themes. With SCREENSHOT_DIRECTORY set, it also saves pictures of it. */
export async function checkScreen(page, screenName) {
  for (const colorScheme of ['light', 'dark']) {
    await page.emulateMedia({ colorScheme });
    await waitForStableLayout(page);
    expect.soft(await findAccessibilityViolations(page), `${screenName} in the ${colorScheme} theme`).toEqual([]);
    if (SCREENSHOT_DIRECTORY) {
      await saveScreenshots(page, `${screenName}.${colorScheme}.png`);
    }
  }
}
