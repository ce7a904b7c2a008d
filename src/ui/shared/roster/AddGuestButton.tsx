import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { DraftDestination } from '@domain/draft/draft';
import { Button, CardList, Chip, ChipRow, Row, Sheet, SheetTitle, SwitchRow, TextField } from '../components';
import { getPlayerName } from '../games/playerNames';
import { mdiAccountPlusOutline } from '../generated/icons';
import { useHasLargeText } from '../hooks/useHasLargeText';
import { useGuestsForm, type AddGuestsProps, type GuestsForm } from './useGuestsForm';

function GuestsFields({ form, destinations }: { form: GuestsForm; destinations: DraftDestination[] }): ReactNode {
  const { t } = useTranslation();
  const { control, participants, rosterMatches, submit } = form;
  const destinationField = useController({ control, name: 'destination' }).field;
  const matchField = useController({ control, name: 'matchesRoster' }).field;
  return (
    <>
      {/* The button comes first, so that the keyboard of a small phone never covers it. */}
      <Row wrap gap="sm" justify="space-between">
        <SheetTitle>{t('startGame.guests.title')}</SheetTitle>
        <Button label={t('startGame.guests.submit', { count: participants.length })} isCompact onPress={submit.run} />
      </Row>
      <TextField
        control={control}
        name="text"
        label={t('startGame.guests.label')}
        placeholder={t('startGame.guests.placeholder')}
        multiline
        scrollEnabled
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
        style={styles.input}
      />
      <ChipRow>
        {destinations.map(destination => (
          <Chip
            key={destination}
            label={t(`startGame.destinations.${destination}`)}
            isSelected={destination === destinationField.value}
            onPress={() => destinationField.onChange(destination)}
          />
        ))}
      </ChipRow>
      {rosterMatches.length > 0 && (
        <CardList>
          <SwitchRow
            title={t('startGame.guests.matchRoster')}
            subtitle={rosterMatches.map(getPlayerName).join(', ')}
            value={matchField.value}
            onChange={matchField.onChange}
          />
        </CardList>
      )}
    </>
  );
}

/** Opens a sheet that takes one name or a pasted list. The text stays when the sheet closes without a submit. */
export function AddGuestButton(props: AddGuestsProps): ReactNode {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const [isOpen, setIsOpen] = useState(false);

  function closeSheet(): void {
    Keyboard.dismiss();
    setIsOpen(false);
  }

  const form = useGuestsForm(props, closeSheet);
  return (
    <>
      <Button
        label={t(hasLargeText ? 'startGame.guests.action' : 'startGame.guests.shortAction')}
        accessibilityLabel={t('startGame.guests.action')}
        icon={mdiAccountPlusOutline}
        variant="secondary"
        isCompact
        onPress={() => setIsOpen(true)}
        style={styles.button}
      />
      {isOpen && (
        <Sheet title={t('startGame.guests.title')} isTitleHidden onClose={closeSheet}>
          <GuestsFields form={form} destinations={props.destinations} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, alignSelf: 'stretch' }, input: { maxHeight: 96 } });
