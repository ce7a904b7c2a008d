import type { App } from '../../app.ts';
import type { Dependencies } from '../../dependencies.ts';
import { currentUserSchema, profileUpdateSchema } from './schemas.ts';
import { getCurrentUser, updateProfile } from './service.ts';

export function registerMeRoutes(app: App, dependencies: Dependencies): void {
  app.get('/me', { schema: { summary: 'Get the signed-in user', response: { 200: currentUserSchema } } }, request =>
    getCurrentUser(dependencies, request.userId),
  );

  app.patch(
    '/me',
    {
      config: { access: 'token' },
      schema: { summary: 'Update the profile', body: profileUpdateSchema, response: { 200: currentUserSchema } },
    },
    async request => {
      await updateProfile(dependencies, request.userId, request.body);
      return getCurrentUser(dependencies, request.userId);
    },
  );
}
