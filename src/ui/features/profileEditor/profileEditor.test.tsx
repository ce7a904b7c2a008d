import { screen } from '@testing-library/react-native';
import { buildCurrentUser } from '@testing/builders/users';
import { createErrorResponse } from '@testing/fakeApi';
import { enterText, openTab, pressButton, pressControl, renderApp } from '@testing/renderApp';

async function openEditor(routes = {}) {
  const app = await renderApp({ routes: { 'PATCH /me': buildCurrentUser(), ...routes } });
  await openTab('Profile');
  await pressButton('Edit profile');
  return app;
}

function openSetup() {
  return renderApp({ routes: { 'GET /me': buildCurrentUser({ handle: null, displayName: null }) } });
}

async function saveProfile(api) {
  await pressButton('Save');
  await screen.findByText('Profile saved.');
  return api.listRequests('PATCH /me')[0].body;
}

test('suggests a handle from the name during setup', async () => {
  await openSetup();

  await enterText('Display name', 'Ana Bell');

  expect(screen.getByLabelText('Handle')).toHaveDisplayValue('anabell');
});

test('previews the handle as it will be saved', async () => {
  await openSetup();

  await enterText('Handle', ' @Buckets');

  expect(screen.getByText('@buckets')).toBeOnTheScreen();
});

test('keeps a typed handle when the name changes', async () => {
  await openSetup();
  await enterText('Handle', 'buckets');

  await enterText('Display name', 'Ana Bell');

  expect(screen.getByLabelText('Handle')).toHaveDisplayValue('buckets');
});

test('saves a handle as people type it', async () => {
  const { api } = await openEditor();

  await enterText('Handle', ' @Ana_B ');

  expect((await saveProfile(api)).handle).toBe('ana_b');
});

test('shows that a handle is taken under the field', async () => {
  await openEditor({ 'PATCH /me': createErrorResponse(409, 'handle_taken') });

  await pressButton('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent('That handle is taken. Try another.');
});

test('uploads a picked photo as the avatar', async () => {
  const { api, device } = await openEditor();
  device.files.uploadFiles.mockResolvedValue({ status: 201, body: '{"id":"image-id"}' });

  await pressButton('Add photo');

  expect((await saveProfile(api)).avatarImageId).toBe('image-id');
});

test('removes the saved photo', async () => {
  const { api } = await openEditor({ 'GET /me': buildCurrentUser({ avatarUrl: 'https://api.runback.test/ana.jpg' }) });

  await pressButton('Remove photo');

  expect((await saveProfile(api)).avatarImageId).toBeNull();
});

test('saves the selected sports', async () => {
  const { api } = await openEditor({ 'GET /me': buildCurrentUser({ sports: ['soccer'] }) });

  await pressControl('checkbox', 'Ultimate');

  expect((await saveProfile(api)).sports).toEqual(['soccer', 'ultimate']);
});

test("saves a Pro user's banner color", async () => {
  const { api } = await openEditor({ 'GET /me': buildCurrentUser({ isPro: true }) });

  await pressControl('radio', 'Indigo');

  expect((await saveProfile(api)).bannerColor).toBe('indigo');
});

test('asks before it discards typed text', async () => {
  await openEditor();
  await enterText('Display name', 'Ana B');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
