import type { ReactNode } from 'react';
import type { PressableProps } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useDevice } from '@data/session/contexts';
import { splitLinks } from '@domain/chat/links';
import { isEmojiOnly, type ChatMessage } from '@domain/chat/messages';
import { Text, Touchable } from '@ui/shared/components';
import { formatTime } from '@ui/shared/format/dates';
import { createThemedStyles, radius, sizes, spacing, type ColorName } from '@ui/shared/theme';
import { showErrorToast } from '@ui/shared/toast/toastStore';
import { MessageImage, UnsentMessageImage } from './MessageImage';

const LONG_PRESS_DELAY_MS = 350;

export type MenuTriggerProps = Pick<
  PressableProps,
  'onLongPress' | 'delayLongPress' | 'accessibilityActions' | 'onAccessibilityAction'
>;

interface LinkedTextProps {
  text: string;
  color: ColorName;
  onLongPress: () => void;
}

function LinkedText({ text, color, onLongPress }: LinkedTextProps): ReactNode {
  const { links } = useDevice();
  const styles = useStyles();
  return (
    <Text variant={isEmojiOnly(text) ? 'screenTitle' : 'body'} color={color}>
      {splitLinks(text).map(({ text: segmentText, url }, index) =>
        url === null ? (
          segmentText
        ) : (
          <Text
            key={index}
            role="link"
            color={color}
            onPress={() => void links.openUrl(url).catch(showErrorToast)}
            onLongPress={onLongPress}
            style={styles.link}
          >
            {segmentText}
          </Text>
        ),
      )}
    </Text>
  );
}

interface MessageBubblesProps {
  message: ChatMessage;
  senderName: string;
  isOwn: boolean;
  startsGroup: boolean;
  onOpenMenu: () => void;
}

/** The image and the text of one message. A long press or a screen reader's action on either opens the menu. */
export function MessageBubbles({
  message,
  senderName,
  isOwn,
  startsGroup,
  onOpenMenu,
}: MessageBubblesProps): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useDevice();
  const styles = useStyles();

  function openMenu(): void {
    haptics.playHaptic('impact');
    onOpenMenu();
  }

  function formatLabel(content: string): string {
    return `${senderName}: ${content}, ${formatTime(message.createdAt)}`;
  }

  const menuTrigger: MenuTriggerProps = {
    onLongPress: openMenu,
    delayLongPress: LONG_PRESS_DELAY_MS,
    accessibilityActions: [{ name: 'openMenu', label: t('chat.menu.title') }],
    onAccessibilityAction: openMenu,
  };
  const imageProps = {
    label: formatLabel(t('chat.message.photo')),
    senderName,
    createdAt: message.createdAt,
    menuTrigger,
  };
  const followsBubble = !startsGroup || message.image !== null;

  return (
    <>
      {message.status === 'unsent'
        ? message.image && <UnsentMessageImage key={message.image.id} image={message.image} {...imageProps} />
        : message.image && <MessageImage image={message.image} uri={message.image.url} {...imageProps} />}
      {message.text !== '' && (
        <Touchable
          role="article"
          label={formatLabel(message.text)}
          style={
            isOwn
              ? [styles.bubble, styles.own, followsBubble && styles.followingOwn]
              : [styles.bubble, styles.received, followsBubble && styles.followingReceived]
          }
          {...menuTrigger}
        >
          <LinkedText text={message.text} color={isOwn ? 'onPrimary' : 'text'} onLongPress={openMenu} />
        </Touchable>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors, colorScheme }) => ({
  bubble: {
    maxWidth: '100%',
    paddingHorizontal: spacing.md + spacing.xxs,
    paddingVertical: spacing.sm,
    borderRadius: radius.bubble,
  },
  own: { borderBottomRightRadius: radius.bar, backgroundColor: colors.primary },
  followingOwn: { borderTopRightRadius: radius.bar },
  received: {
    borderBottomLeftRadius: radius.bar,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colorScheme === 'dark' ? colors.surfaceRaised : colors.surface,
  },
  followingReceived: { borderTopLeftRadius: radius.bar },
  link: { textDecorationLine: 'underline' },
}));
