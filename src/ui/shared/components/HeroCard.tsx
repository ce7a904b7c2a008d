import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import type { Sport } from '@domain/generated/api';
import { CourtLines, type CourtPlacement } from '../artwork/CourtLines';
import { Gradient } from '../artwork/Gradient';
import { getSportColor, radius, spacing, useTheme } from '../theme';

interface HeroCardProps extends ViewProps {
  /** Without a sport, the card has the brand color. */
  sport?: Sport | null;
  courtPlacement?: CourtPlacement | 'none';
}

/** A sport's color and court. Text on it takes the `onArtwork` color. */
export function HeroCard({ sport, courtPlacement = 'corner', style, children, ...props }: HeroCardProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.card, { backgroundColor: getSportColor(sport) }, style]} {...props}>
      <Gradient color={colors.artworkShade} direction="diagonal" startOpacity={0} endOpacity={0.55} />
      {courtPlacement !== 'none' && <CourtLines sport={sport ?? 'basketball'} placement={courtPlacement} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ card: { padding: spacing.lg, borderRadius: radius.card, overflow: 'hidden' } });
