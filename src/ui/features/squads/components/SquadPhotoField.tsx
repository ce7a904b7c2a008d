import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Squad } from '@domain/generated/api';
import { Button, Column, Row, TextButton } from '@ui/shared/components';
import { mdiCameraPlusOutline } from '@ui/shared/generated/icons';
import { usePhotoPicker } from '@ui/shared/hooks/usePhotoPicker';
import type { SquadControl } from '../hooks/useSquadForm';
import { SquadBanner } from './SquadBanner';

const NEW_SQUAD = { photoUrl: null, sport: null, memberCount: 1 };

interface SquadPhotoFieldProps {
  control: SquadControl;
  squad?: Pick<Squad, 'photoUrl' | 'sport' | 'memberCount'>;
}

/** The squad's banner with the form's current values, above the controls for its photo. */
export function SquadPhotoField({ control, squad = NEW_SQUAD }: SquadPhotoFieldProps): ReactNode {
  const { t } = useTranslation();
  const name = useWatch({ control, name: 'name' }).trim() || t('squads.editor.unnamed');
  const { field } = useController({ control, name: 'photoChange' });
  const pickPhoto = usePhotoPicker(field.onChange);
  const photoUrl = field.value === undefined ? squad.photoUrl : field.value;
  return (
    <Column gap="md">
      <SquadBanner squad={{ ...squad, name, photoUrl }} />
      <Row wrap gap="lg">
        <Button
          isCompact
          variant="secondary"
          icon={mdiCameraPlusOutline}
          label={t(photoUrl ? 'common.photo.change' : 'common.photo.add')}
          onPress={pickPhoto.run}
        />
        {photoUrl && (
          <TextButton label={t('common.photo.remove')} color="danger" onPress={() => field.onChange(null)} />
        )}
      </Row>
    </Column>
  );
}
