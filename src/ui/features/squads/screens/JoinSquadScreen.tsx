import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Column,
  Field,
  QueryContent,
  Screen,
  ScreenHeader,
  ScrollContent,
  SearchBox,
  Skeleton,
  StateView,
} from '@ui/shared/components';
import { mdiQrcodeScan, mdiTicketConfirmationOutline } from '@ui/shared/generated/icons';
import type { ScreenProps } from '@ui/shared/navigation/types';
import { InvitePreviewCard } from '../components/InvitePreviewCard';
import { SquadFeatureList } from '../components/SquadFeatureList';
import { useJoinForm } from '../hooks/useJoinForm';

export function JoinSquadScreen({ route }: ScreenProps<'JoinSquad'>): ReactNode {
  const { t } = useTranslation();
  const initialText = route.params?.inviteCode ?? '';
  const { text, setText, error, previewQuery, submit } = useJoinForm(initialText);
  const submitLabel = t(previewQuery?.data?.isMember ? 'squads.join.open' : 'squads.join.submit');
  return (
    <Screen
      header={<ScreenHeader title={t('squads.join.title')} />}
      footer={<Button label={submitLabel} onPress={submit.run} isPending={submit.isPending} />}
      offlineMessage={t('squads.join.offline')}
    >
      <ScrollContent gap="xl">
        <Field
          label={t('squads.join.label')}
          hint={previewQuery?.data ? undefined : t('squads.join.hint')}
          error={error}
        >
          <SearchBox
            label={t('squads.join.label')}
            placeholder={t('squads.join.placeholder')}
            icon={mdiTicketConfirmationOutline}
            value={text}
            onChangeText={setText}
            isInvalid={error !== undefined}
            // A pasted message can have any length.
            maxLength={undefined}
            autoFocus={initialText === ''}
            autoCapitalize="characters"
            autoComplete="off"
            returnKeyType="go"
            onSubmitEditing={() => submit.run()}
          />
        </Field>
        {previewQuery ? (
          <QueryContent query={previewQuery} skeleton={<Skeleton cardHeights={[244]} />} isCompact>
            {squad => (
              <Column gap="md">
                <InvitePreviewCard squad={squad} />
                {!squad.isMember && <SquadFeatureList />}
              </Column>
            )}
          </QueryContent>
        ) : (
          <StateView
            isCompact
            icon={mdiQrcodeScan}
            title={t('squads.join.helpTitle')}
            message={t('squads.join.helpMessage')}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
