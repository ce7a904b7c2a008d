import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { t } from 'i18next';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';
import { renameGuest } from '@data/games/mutations';
import { useSession } from '@data/session/contexts';
import { normalizeGuestName } from '@domain/draft/guestNames';
import type { GamePlayer } from '@domain/generated/api';
import { LIMITS } from '@domain/generated/catalog';
import { Button, Sheet, TextField } from '@ui/shared/components';
import { createTextSchema } from '@ui/shared/forms/schemas';
import { getPlayerName } from '@ui/shared/games/playerNames';
import { useAction } from '@ui/shared/hooks/useAction';

const guestSchema = v.object({
  guestName: v.pipe(
    v.string(),
    v.transform(normalizeGuestName),
    v.nonEmpty(() => t('gameEditor.rename.missing')),
    createTextSchema(LIMITS.name.maxLength),
  ),
});

interface RenameGuestSheetProps {
  gameId: string;
  guest: GamePlayer;
  onClose: () => void;
}

export function RenameGuestSheet({ gameId, guest, onClose }: RenameGuestSheetProps): ReactNode {
  const session = useSession();
  const { control, handleSubmit } = useForm({
    resolver: standardSchemaResolver(guestSchema),
    defaultValues: { guestName: getPlayerName(guest) },
  });

  function closeSheet(): void {
    Keyboard.dismiss();
    onClose();
  }

  const submit = useAction(
    handleSubmit(async ({ guestName }) => {
      await renameGuest(session, { gameId, guest, guestName });
      closeSheet();
    }),
  );

  return (
    <Sheet title={t('gameEditor.rename.title')} onClose={closeSheet}>
      <TextField
        control={control}
        name="guestName"
        label={t('gameEditor.rename.label')}
        hint={t('gameEditor.rename.hint')}
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={() => submit.run()}
      />
      <Button label={t('common.save')} onPress={submit.run} isPending={submit.isPending} />
    </Sheet>
  );
}
