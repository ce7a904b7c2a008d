import { useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { t } from 'i18next';
import { useCurrentUser } from '@data/currentUser/queries';
import { requestNotificationPermissionOnce } from '@data/notifications/permission';
import { setRsvp } from '@data/runs/mutations';
import { useSession } from '@data/session/contexts';
import type { RsvpAnswer, Run } from '@domain/generated/api';
import { needsAnswerConfirmation, isFull } from '@domain/runs/rsvps';
import { Banner, ConfirmationSheet, Icon, Row, Text, Touchable } from '@ui/shared/components';
import { mdiCheck, mdiClose, mdiHelp, mdiTimerSand } from '@ui/shared/generated/icons';
import { useAction } from '@ui/shared/hooks/useAction';
import { radius, sizes, spacing, useTheme, type ColorName } from '@ui/shared/theme';

const ANSWERS: RsvpAnswer[] = ['going', 'maybe', 'out'];

/** The largest scale at which three labels fit the narrowest phone. */
const MAX_LABEL_FONT_SCALE = 1.5;

const OPTION_STYLES = {
  going: { background: 'primary', content: 'onPrimary', icon: mdiCheck },
  waitlisted: { background: 'gold', content: 'onGold', icon: mdiTimerSand },
  maybe: { background: 'gold', content: 'onGold', icon: mdiHelp },
  out: { background: 'textSecondary', content: 'onAccent', icon: mdiClose },
  unselected: { background: 'surfaceRaised', content: 'text', icon: null },
} satisfies Record<string, { background: ColorName; content: ColorName; icon: string | null }>;

interface AnswerOptionProps {
  run: Run;
  answer: RsvpAnswer;
  isPending: boolean;
  onPress: () => void;
}

function AnswerOption({ run, answer, isPending, onPress }: AnswerOptionProps): ReactNode {
  const { colors } = useTheme();
  const isSelected = answer === run.viewerAnswer;
  const selectedStyleName = run.viewerWaitlistPosition === null ? answer : 'waitlisted';
  const { background, content, icon } = OPTION_STYLES[isSelected ? selectedStyleName : 'unselected'];
  const label = t(`runs.answers.${answer}`);
  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={isSelected}
      disabled={isPending}
      onPress={onPress}
      style={[
        styles.option,
        { backgroundColor: colors[background], borderColor: colors[isSelected ? background : 'border'] },
      ]}
    >
      {isSelected && isPending && <ActivityIndicator aria-hidden color={colors[content]} />}
      {icon !== null && !isPending && <Icon path={icon} size={20} color={content} />}
      <Text variant="button" color={content} maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
        {label}
      </Text>
    </Touchable>
  );
}

function formatWaitlistNotice(run: Run): string | null {
  if (run.viewerWaitlistPosition !== null) {
    return t('runs.rsvpBar.waitlisted', { position: run.viewerWaitlistPosition });
  }
  return isFull(run) && run.viewerAnswer !== 'going' ? t('runs.rsvpBar.full') : null;
}

export function RsvpBar({ run }: { run: Run }): ReactNode {
  const session = useSession();
  const viewer = useCurrentUser();
  const [unconfirmedAnswer, setUnconfirmedAnswer] = useState<RsvpAnswer | null>(null);

  async function sendAnswer(answer: RsvpAnswer): Promise<void> {
    session.device.haptics.playHaptic('selection');
    await setRsvp(session, { runId: run.id, viewer, answer });
    if (answer === 'going') {
      requestNotificationPermissionOnce(session).catch(session.reportError);
    }
  }

  const rsvp = useAction(sendAnswer);

  function selectAnswer(answer: RsvpAnswer): void {
    if (answer === run.viewerAnswer) {
      return;
    }
    if (needsAnswerConfirmation(run)) {
      setUnconfirmedAnswer(answer);
    } else {
      rsvp.run(answer);
    }
  }

  const waitlistNotice = formatWaitlistNotice(run);
  return (
    <>
      {waitlistNotice !== null && <Banner icon={mdiTimerSand} message={waitlistNotice} />}
      <Row role="radiogroup" aria-label={t('runs.rsvp')} gap="sm" align="stretch">
        {ANSWERS.map(answer => (
          <AnswerOption
            key={answer}
            run={run}
            answer={answer}
            isPending={rsvp.isPending}
            onPress={() => selectAnswer(answer)}
          />
        ))}
      </Row>
      {unconfirmedAnswer && (
        <ConfirmationSheet
          title={t('runs.rsvpBar.leaveTitle')}
          message={t('runs.rsvpBar.leaveMessage')}
          confirmLabel={t('runs.rsvpBar.leaveConfirm')}
          cancelLabel={t('runs.rsvpBar.leaveCancel')}
          onConfirm={() => sendAnswer(unconfirmedAnswer)}
          onClose={() => setUnconfirmedAnswer(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  option: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.xs,
    minHeight: sizes.button,
    padding: spacing.xs,
    borderRadius: radius.control,
    borderWidth: sizes.border,
  },
});
