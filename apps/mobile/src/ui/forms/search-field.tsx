import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../button';
import { Icon } from '../icon';
import { MIN_TOUCH_SIZE, SPACING } from '../theme';
import { TextBox } from './text-box';

const MAX_SEARCH_LENGTH = 100;

export function SearchField({
  label,
  value,
  onChange,
}: {
  label: string;
  value: string;
  onChange: (value: string) => void;
}): ReactNode {
  const { t } = useTranslation();

  return (
    <View style={styles.container}>
      <TextBox
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        maxLength={MAX_SEARCH_LENGTH}
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="search"
        style={styles.input}
      />
      <View style={styles.searchIcon}>
        <Icon icon={Search} color="textSecondary" size={20} />
      </View>
      {value !== '' && (
        <View style={styles.clearButton}>
          <IconButton
            icon={X}
            color="textSecondary"
            label={t('common.clearSearch')}
            onPress={() => onChange('')}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  input: { paddingLeft: 40, paddingRight: MIN_TOUCH_SIZE },
  searchIcon: { position: 'absolute', left: SPACING.md, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: 0 },
});
