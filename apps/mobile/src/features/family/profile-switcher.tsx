import type { Profile } from '@portal/contract/family';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { openScreen } from '../../navigation/open-screen';
import { useProfiles } from '../../session/profile-context';
import { useShortName } from '../../session/use-short-name';
import { AppText } from '../../ui/app-text';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { ProfileAvatar } from '../../ui/profile-avatar';
import { RADIUS, SPACING, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

function ProfileChip({ profile }: { profile: Profile }): ReactNode {
  const colors = useColors();
  const { selectedProfile, selectProfile } = useProfiles();
  const getShortName = useShortName();
  const isSelected = profile.id === selectedProfile.id;

  return (
    <Touchable
      role="radio"
      aria-label={profile.name}
      aria-checked={isSelected}
      onPress={() => selectProfile(profile.id)}
    >
      <Row
        gap="sm"
        style={[
          styles.chip,
          { backgroundColor: isSelected ? colors.onHeader : colors.headerControl },
        ]}
      >
        <ProfileAvatar profile={profile} size={32} />
        <AppText variant="captionStrong" color={isSelected ? 'header' : 'onHeader'}>
          {getShortName(profile.id)}
        </AppText>
      </Row>
    </Touchable>
  );
}

/** A row of chips that continues the header of Home. */
export function ProfileSwitcher(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { activeProfiles } = useProfiles();

  return (
    <View style={{ backgroundColor: colors.header }}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
      >
        <Row role="radiogroup" aria-label={t('family.switchProfile')} gap="sm">
          {activeProfiles.map((profile) => (
            <ProfileChip key={profile.id} profile={profile} />
          ))}
        </Row>
        <Touchable aria-label={t('family.add')} onPress={() => openScreen('/add-relative')}>
          <View style={[styles.addButton, { backgroundColor: colors.headerControl }]}>
            <Icon icon={Plus} color="onHeader" />
          </View>
        </Touchable>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  chip: { padding: 6, paddingRight: SPACING.md, borderRadius: RADIUS.full },
  addButton: { alignSelf: 'flex-start', padding: 10, borderRadius: RADIUS.full },
});
