import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import Svg, { Circle, G, Path, Rect, Text } from 'react-native-svg';
import { mdiShieldStar, mdiTrophy } from '@ui/shared/generated/icons';
import { typography, useTheme } from '@ui/shared/theme';

const WIDTH = 328;
const HEIGHT = 132;
const FONT = { fontFamily: typography.stat.fontFamily, fontSize: typography.sectionTitle.fontSize };

const TEAMS = [
  { nameKey: 'own', score: 21, x: 0, y: 0 },
  { nameKey: 'east', score: 17, x: 0, y: 94 },
  { nameKey: 'pier', score: 19, x: 220, y: 0 },
  { nameKey: 'park', score: 21, x: 220, y: 94 },
] as const;

const OWN_CONNECTOR_PATH = 'M54 38v18q0 10 10 10h62';
const OTHER_CONNECTORS_PATH = 'M54 94v-18q0 -10 10 -10M274 38v18q0 10 -10 10M274 94v-18q0 -10 -10 -10h-62';

function TeamSlot({ nameKey, score, x, y }: (typeof TEAMS)[number]): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOwnTeam = nameKey === 'own';
  return (
    <G transform={`translate(${x} ${y})`} fill={isOwnTeam ? colors.artworkShade : colors.onArtwork}>
      <Rect width={108} height={38} rx={11} fill={colors.onArtwork} fillOpacity={isOwnTeam ? 1 : 0.12} />
      <Path
        d={mdiShieldStar}
        transform="translate(8 9) scale(0.84)"
        fill={isOwnTeam ? colors.brand : colors.onArtwork}
      />
      <Text x={33} y={25} {...FONT}>
        {t(`leagues.bracketTeams.${nameKey}`)}
      </Text>
      <Text x={97} y={25} textAnchor="end" {...FONT}>
        {score}
      </Text>
    </G>
  );
}

/** Four teams whose lines meet at a trophy. */
export function BracketArtwork(): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.artwork}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Path d={OTHER_CONNECTORS_PATH} fill="none" stroke={colors.onArtwork} strokeOpacity={0.4} strokeWidth={2} />
        <Path d={OWN_CONNECTOR_PATH} fill="none" stroke={colors.gold} strokeWidth={3} />
        {TEAMS.map(team => (
          <TeamSlot key={team.nameKey} {...team} />
        ))}
        <G transform={`translate(${WIDTH / 2} ${HEIGHT / 2})`}>
          <Circle r={48} fill={colors.gold} fillOpacity={0.16} />
          <Circle r={38} fill={colors.gold} />
          <Path d={mdiTrophy} transform="scale(1.8) translate(-12 -11.5)" fill={colors.onGold} />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ artwork: { width: '100%', aspectRatio: WIDTH / HEIGHT } });
