import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CourtLines } from '../artwork/CourtLines';
import { createThemedStyles, radius, sizes, spacing, type ColorName } from '../theme';
import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import { Icon } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';

export interface StateViewProps {
  icon: string;
  iconColor?: ColorName;
  title: string;
  message: string;
  action?: ButtonProps;
  /** Draws a small card, for one section of a screen. */
  isCompact?: boolean;
}

/** An empty, error, offline or gone state: what happened and what to do next. */
export function StateView({
  icon,
  iconColor = 'primary',
  title,
  message,
  action,
  isCompact,
}: StateViewProps): ReactNode {
  const styles = useStyles();
  if (isCompact) {
    return (
      <Card>
        <Row gap="md">
          <Icon path={icon} size={28} color={iconColor} />
          <Column fill gap="xxs">
            <Text variant="bodyStrong">{title}</Text>
            <Text variant="secondary" color="textSecondary">
              {message}
            </Text>
          </Column>
        </Row>
        {action && <Button variant="secondary" isCompact {...action} />}
      </Card>
    );
  }
  return (
    <Column align="center" justify="center" gap="sm" style={styles.state}>
      <View style={styles.artwork}>
        <CourtLines sport="basketball" color="textSecondary" placement="center" />
        <View style={styles.iconCircle}>
          <Icon path={icon} size={34} color={iconColor} />
        </View>
      </View>
      <Text role="heading" variant="cardTitle" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {message}
      </Text>
      {action && <Button style={styles.action} {...action} />}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  state: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.xl },
  artwork: {
    width: 184,
    height: 116,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.md,
    borderRadius: radius.sheet,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  iconCircle: { padding: spacing.md + spacing.xxs, borderRadius: radius.round, backgroundColor: colors.surfaceRaised },
  action: { alignSelf: 'stretch', marginTop: spacing.lg },
}));
