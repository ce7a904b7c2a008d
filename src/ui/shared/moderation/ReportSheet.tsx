import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createId } from 'uuid';
import * as v from 'valibot';
import { createReport } from '@data/people/mutations';
import { useSession } from '@data/session/contexts';
import type { ReportReason, ReportSubjectType } from '@domain/generated/api';
import { LIMITS } from '@domain/generated/catalog';
import { Button, Chip, Field, Row, Sheet, Text, TextField } from '../components';
import { createTextSchema } from '../forms/schemas';
import { useAction } from '../hooks/useAction';
import { spacing } from '../theme';
import { showSuccessToast } from '../toast/toastStore';

const REASONS: ReportReason[] = [
  'spam',
  'harassment',
  'hate_speech',
  'sexual_content',
  'violence',
  'impersonation',
  'other',
];

const reportSchema = v.object({ reason: v.picklist(REASONS), note: createTextSchema(LIMITS.report.maxNoteLength) });

interface ReportSheetProps {
  subjectType: ReportSubjectType;
  subjectId: string;
  onClose: () => void;
}

export function ReportSheet({ subjectType, subjectId, onClose }: ReportSheetProps): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const [reportId] = useState(() => createId());
  const { control, handleSubmit } = useForm({
    resolver: standardSchemaResolver(reportSchema),
    defaultValues: { note: '' },
  });
  const { field: reasonField, fieldState: reasonState } = useController({ control, name: 'reason' });

  const submit = useAction(
    handleSubmit(async values => {
      await createReport(session, { id: reportId, subjectType, subjectId, ...values });
      onClose();
      showSuccessToast(t('moderation.report.sent'));
    }),
  );

  return (
    <Sheet title={t(`moderation.report.titles.${subjectType}`)} onClose={onClose}>
      <Text color="textSecondary">{t('moderation.report.message')}</Text>
      <Field
        label={t('moderation.report.reason')}
        error={reasonState.invalid ? t('moderation.report.missingReason') : undefined}
      >
        <Row wrap style={styles.reasons}>
          {REASONS.map(reason => (
            <Chip
              key={reason}
              label={t(`moderation.report.reasons.${reason}`)}
              isSelected={reason === reasonField.value}
              onPress={() => reasonField.onChange(reason)}
            />
          ))}
        </Row>
      </Field>
      <TextField
        control={control}
        name="note"
        label={t('moderation.report.note')}
        placeholder={t('moderation.report.notePlaceholder')}
        multiline
      />
      <Button label={t('moderation.report.submit')} onPress={submit.run} isPending={submit.isPending} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ reasons: { columnGap: spacing.sm } });
