import type { App } from '../../app.ts';
import type { Dependencies } from '../../dependencies.ts';

export async function registerSocketRoutes(_app: App, _dependencies: Dependencies): Promise<void> {}
