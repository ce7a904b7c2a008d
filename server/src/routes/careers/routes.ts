import type { App } from '../../app.ts';
import type { Dependencies } from '../../dependencies.ts';

export function registerCareerRoutes(_app: App, _dependencies: Dependencies): void {}
