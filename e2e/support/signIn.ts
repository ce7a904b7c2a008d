import { receiveSignInCode } from './api';
import { pressButton } from './phone';

export async function requestCode(page, email) {
  await page.getByLabel('Email', { exact: true }).fill(email);
  return receiveSignInCode(email, () => pressButton(page, 'Email me a code'));
}

export async function signInWithCode(page, email) {
  const code = await requestCode(page, email);
  await page.getByRole('textbox', { name: 'Code' }).fill(code);
}

export async function completeProfileSetup(page, { displayName, handle }) {
  await page.getByLabel('Display name').fill(displayName);
  await page.getByLabel('Handle').fill(handle);
  await pressButton(page, "Let's play");
}
