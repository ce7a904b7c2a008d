import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { parseMapPin } from '@domain/runs/mapPin';
import { Banner, Card, Field, IconButton, Row, TextBox, TextButton } from '@ui/shared/components';
import { mdiCloseCircle, mdiCrosshairsGps, mdiMapMarkerAlertOutline } from '@ui/shared/generated/icons';
import { getSportColor } from '@ui/shared/theme';
import type { RunFormState } from '../hooks/useRunForm';
import { needsPinConfirmation } from '../runForm';
import { formatPin } from '../runText';
import { StaticMap } from './StaticMap';

function PinConfirmation({ onKeep, onRemove }: { onKeep: () => void; onRemove: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Banner icon={mdiMapMarkerAlertOutline} message={t('runs.editor.pin.question')} />
      <Row wrap justify="space-around">
        <TextButton label={t('runs.editor.pin.keep')} onPress={onKeep} />
        <TextButton label={t('runs.editor.pin.remove')} color="danger" onPress={onRemove} />
      </Row>
    </>
  );
}

/** Shows the map as soon as the text holds a pin. */
export function MapPinField({ form: { control, initialValues } }: { form: RunFormState }): ReactNode {
  const { t } = useTranslation();
  const [sport, locationText] = useWatch({ control, name: ['sport', 'locationText'] });
  const {
    field: { value: pinText, onChange, ref },
    fieldState,
  } = useController({ control, name: 'pinText' });
  const confirmationField = useController({ control, name: 'isPinConfirmed', rules: { deps: 'pinText' } }).field;

  const { coordinates } = parseMapPin(pinText);
  const label = t('runs.editor.pin.label');
  const hint = coordinates
    ? t('runs.editor.pin.found', { coordinates: formatPin(coordinates) })
    : t('runs.editor.pin.hint');
  const needsConfirmation = needsPinConfirmation(
    { locationText, pinText, isPinConfirmed: confirmationField.value },
    initialValues,
  );
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <TextBox
        ref={ref}
        label={label}
        icon={mdiCrosshairsGps}
        placeholder={t('runs.editor.pin.placeholder')}
        value={pinText}
        onChangeText={onChange}
        isInvalid={fieldState.invalid}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        trailing={
          pinText !== '' && (
            <IconButton
              icon={mdiCloseCircle}
              label={t('runs.editor.pin.clear')}
              color="textSecondary"
              onPress={() => onChange('')}
            />
          )
        }
      />
      {needsConfirmation && (
        <PinConfirmation onKeep={() => confirmationField.onChange(true)} onRemove={() => onChange('')} />
      )}
      {coordinates && (
        <Card style={styles.mapCard}>
          <StaticMap
            {...coordinates}
            pinColor={getSportColor(sport)}
            label={t('runs.detail.map', { location: formatPin(coordinates) })}
          />
        </Card>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({ mapCard: { padding: 0 } });
