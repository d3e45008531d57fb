import type { Badge } from '@portal/contract/quizzes';
import Award from 'lucide-react-native/icons/award';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconComponent } from '../../ui/icon';
import { RADIUS, useColors, type ColorName } from '../../ui/theme';

interface MedalColors {
  fill: ColorName;
  border: ColorName;
  glyph: ColorName;
}

const ICON_BY_RULE_TYPE: Record<Badge['ruleType'], IconComponent> = {
  quizzesPassed: Award,
  perfectScore: Star,
};

const MEDAL_COLORS: Record<Badge['ruleType'] | 'locked', MedalColors> = {
  quizzesPassed: { fill: 'brand', border: 'brandSurface', glyph: 'onBrand' },
  perfectScore: { fill: 'success', border: 'successSurface', glyph: 'surface' },
  locked: { fill: 'surfaceMuted', border: 'background', glyph: 'outline' },
};

export function BadgeMedal({ badge }: { badge: Badge }): ReactNode {
  const colors = useColors();
  // ruleType can be newer than this app.
  const { fill, border, glyph } =
    MEDAL_COLORS[badge.earnedAt ? badge.ruleType : 'locked'] ?? MEDAL_COLORS.quizzesPassed;

  return (
    <View style={[styles.medal, { backgroundColor: colors[fill], borderColor: colors[border] }]}>
      <Icon icon={ICON_BY_RULE_TYPE[badge.ruleType]} color={glyph} size={30} />
    </View>
  );
}

const styles = StyleSheet.create({
  medal: {
    width: 68,
    height: 68,
    borderWidth: 6,
    borderRadius: RADIUS.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
