import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { t } from 'i18next';
import { useForm, useWatch, type Control } from 'react-hook-form';
import { v4 as createId } from 'uuid';
import * as v from 'valibot';
import { useRoster } from '@data/roster/queries';
import { getRemainingCapacity, listParticipants, type DraftDestination } from '@domain/draft/draft';
import { parseGuestNames, resolveNames } from '@domain/draft/guestNames';
import { excludeParticipants, type Participant } from '@domain/draft/participants';
import { LIMITS } from '@domain/generated/catalog';
import { useAction, type Action } from '../hooks/useAction';
import type { AddParticipantsProps } from './RosterList';

const guestsSchema = v.object({
  text: v.pipe(
    v.string(),
    v.check(
      text => parseGuestNames(text).length > 0,
      () => t('startGame.guests.missing'),
    ),
    v.check(
      text => parseGuestNames(text).every(name => Array.from(name).length <= LIMITS.name.maxLength),
      () => t('startGame.guests.tooLong', LIMITS.name),
    ),
  ),
  destination: v.custom<DraftDestination>(value => typeof value === 'string'),
  matchesRoster: v.boolean(),
});

type GuestsValues = v.InferOutput<typeof guestsSchema>;

export interface AddGuestsProps extends AddParticipantsProps {
  /** The first one is preselected. */
  destinations: DraftDestination[];
}

export interface GuestsForm {
  control: Control<GuestsValues>;
  /** Who a submit adds. */
  participants: Participant[];
  /** The roster members whose names were entered. */
  rosterMatches: Participant[];
  submit: Action;
}

export function useGuestsForm({ draft, destinations, onAdd }: AddGuestsProps, onSubmitted: () => void): GuestsForm {
  const roster = useRoster();
  const { control, handleSubmit, setError, reset } = useForm<GuestsValues>({
    resolver: standardSchemaResolver(guestsSchema),
    defaultValues: { text: '', destination: destinations[0], matchesRoster: true },
  });
  const [text, matchesRoster] = useWatch({ control, name: ['text', 'matchesRoster'] });

  const names = parseGuestNames(text);
  const drafted = listParticipants(draft);
  // The name of a drafted guest adds a second guest of that name. The name of a drafted user adds nobody.
  const draftedGuests = drafted.filter(({ user }) => user === null);
  const matched = resolveNames(names, excludeParticipants(roster, draftedGuests), createId);
  const participants = matchesRoster ? excludeParticipants(matched, drafted) : resolveNames(names, [], createId);

  const submit = useAction(
    handleSubmit(({ destination }) => {
      if (participants.length === 0) {
        setError('text', { message: t('startGame.guests.alreadyDrafted') });
      } else if (participants.length > getRemainingCapacity(draft)) {
        setError('text', { message: t('startGame.playerLimit', LIMITS.game) });
      } else {
        onAdd(participants, destination);
        reset();
        onSubmitted();
      }
    }),
  );

  const rosterMatches = roster.filter(member => matched.includes(member));
  return { control, participants, rosterMatches, submit };
}
