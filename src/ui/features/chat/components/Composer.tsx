import type { ReactNode } from 'react';
import { TextInput, useWindowDimensions } from 'react-native';
import { useTranslation } from 'react-i18next';
import { Column, Icon, IconButton, Row, Text, Touchable } from '@ui/shared/components';
import { mdiArrowUp, mdiImageOutline } from '@ui/shared/generated/icons';
import { createThemedStyles, getMaxFontScale, radius, sizes, spacing, typography, useTheme } from '@ui/shared/theme';
import { useDraft } from '../hooks/useDraft';
import { AttachedImage } from './AttachedImage';

/** The remaining length shows from this count down. */
const LOW_REMAINING_COUNT = 100;

/** Of the window's height. On the smallest phone, the whole composer then still fits above the keyboard. */
const MAX_INPUT_HEIGHT_FRACTION = 0.15;

function LengthNotice({ remainingCount }: { remainingCount: number }): ReactNode {
  const { t } = useTranslation();
  if (remainingCount < 0) {
    return (
      <Text role="alert" variant="caption" color="danger" align="center">
        {t('chat.composer.tooLong', { count: -remainingCount })}
      </Text>
    );
  }
  return (
    remainingCount <= LOW_REMAINING_COUNT && (
      <Text variant="caption" color="textSecondary" align="center">
        {t('chat.composer.remaining', { count: remainingCount })}
      </Text>
    )
  );
}

export function Composer({ channelId }: { channelId: string }): ReactNode {
  const { t } = useTranslation();
  const { colors, colorScheme } = useTheme();
  const styles = useStyles();
  const draft = useDraft(channelId);
  const maxHeight = useWindowDimensions().height * MAX_INPUT_HEIGHT_FRACTION;
  return (
    <Column gap="sm" style={styles.composer}>
      {draft.image && <AttachedImage imageId={draft.image.id} onRemove={draft.removeImage} />}
      <Row align="flex-end">
        <IconButton
          icon={mdiImageOutline}
          iconSize={26}
          color="textSecondary"
          label={t('chat.composer.addPhoto')}
          onPress={draft.pickImage}
        />
        <TextInput
          multiline
          aria-label={t('chat.composer.label')}
          placeholder={t('chat.composer.label')}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          keyboardAppearance={colorScheme}
          maxFontSizeMultiplier={getMaxFontScale('input')}
          value={draft.text}
          onChangeText={draft.setText}
          style={[styles.input, { maxHeight }, draft.remainingCharacterCount < 0 && styles.invalidInput]}
        />
        <Touchable
          role="button"
          label={t('chat.composer.send')}
          disabled={!draft.canSend}
          onPress={draft.sendDraft}
          style={[styles.sendButton, !draft.canSend && styles.disabledSendButton]}
        >
          <Icon path={mdiArrowUp} color="onPrimary" />
        </Touchable>
      </Row>
      <LengthNotice remainingCount={draft.remainingCharacterCount} />
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  composer: { paddingLeft: spacing.sm, paddingRight: spacing.gutter, paddingVertical: spacing.sm },
  input: {
    ...typography.input,
    flex: 1,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md - sizes.border,
    borderRadius: radius.sheet,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    color: colors.text,
  },
  invalidInput: { borderColor: colors.danger },
  sendButton: {
    alignItems: 'center',
    marginLeft: spacing.sm,
    borderRadius: radius.round,
    backgroundColor: colors.primary,
  },
  disabledSendButton: { opacity: 0.4 },
}));
