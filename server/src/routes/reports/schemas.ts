import { z } from 'zod';
import { LIMITS } from '../../catalog/limits.ts';
import { idSchema, responseIdSchema, responseTimestampSchema, textSchema } from '../../lib/schemas.ts';

const subjectTypeSchema = z.enum(['user', 'message', 'highlight']).meta({ id: 'ReportSubjectType' });

const reasonSchema = z
  .enum(['spam', 'harassment', 'hate_speech', 'sexual_content', 'violence', 'impersonation', 'other'])
  .meta({ id: 'ReportReason' });

export const newReportSchema = z.object({
  id: idSchema,
  subjectType: subjectTypeSchema,
  subjectId: idSchema,
  reason: reasonSchema,
  note: textSchema.max(LIMITS.report.maxNoteLength).optional(),
});

export const reportSchema = z
  .object({
    id: responseIdSchema,
    subjectType: subjectTypeSchema,
    subjectId: responseIdSchema,
    reason: reasonSchema,
    note: z.string(),
    createdAt: responseTimestampSchema,
  })
  .meta({ id: 'Report' });

export type NewReport = z.infer<typeof newReportSchema>;
export type Report = z.infer<typeof reportSchema>;
