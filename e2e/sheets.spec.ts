import { createUser } from './support/api';
import { openDraft } from './support/draft';
import { expect, test } from './support/fixtures';
import { getButton, pressButton } from './support/phone';

test('a sheet that focuses a field while it opens ends at the bottom of the window', async ({ openApp }) => {
  const page = await openApp(await createUser());
  await openDraft(page);

  await pressButton(page, 'Add guest');
  // A trial click waits until the button has stopped moving.
  await getButton(page, 'Add players').click({ trial: true });

  await expect
    .poll(() => page.getByRole('dialog').evaluate(sheet => sheet.getBoundingClientRect().bottom))
    .toBe(page.viewportSize().height);
});
