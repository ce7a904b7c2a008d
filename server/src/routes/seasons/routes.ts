import type { App } from '../../app.ts';
import type { Dependencies } from '../../dependencies.ts';

export function registerSeasonRoutes(_app: App, _dependencies: Dependencies): void {}
