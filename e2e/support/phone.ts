export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

export function pressButton(scope, name) {
  return getButton(scope, name).click();
}

/** Screens below the top of the stack stay mounted and hidden. */
export function getVisibleText(scope, text) {
  return scope.getByText(text, { exact: true }).filter({ visible: true });
}

export function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

export function openLink(page, url) {
  return page.evaluate(link => window.previewControls.openLink(link), url);
}

/** The setting survives `restartApp`. */
export function setOnline(page, isOnline) {
  return page.evaluate(value => window.previewControls.setOnline(value), isOnline);
}

export function denyPermission(page, name) {
  return page.evaluate(permission => window.previewControls.setPermission(permission, false), name);
}

export function restartApp(page) {
  return page.goto('/app.html');
}

/** Answers every request whose URL matches `urlPattern` with a server error. */
export function failRequests(page, urlPattern) {
  return page.route(urlPattern, route =>
    route.fulfill({ status: 500, json: { code: 'internal_error', message: 'injected failure' } }),
  );
}

/** Leaves every request whose URL matches `urlPattern` unanswered. */
export function stallRequests(page, urlPattern) {
  return page.route(urlPattern, () => undefined);
}
