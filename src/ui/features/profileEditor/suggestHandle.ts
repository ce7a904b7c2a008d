import { LIMITS } from '@domain/generated/catalog';
import { foldText } from '@domain/text';

export function suggestHandle(displayName: string): string {
  return foldText(displayName)
    .replace(/[^a-z0-9]/g, '')
    .slice(0, LIMITS.handle.maxLength);
}
