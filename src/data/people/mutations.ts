import type { Report } from '@domain/generated/api';
import type { SessionContext } from '../session/sessionContext';

export async function createReport({ api }: SessionContext, body: Omit<Report, 'createdAt'>): Promise<void> {
  await api.POST('/reports', { body });
}
