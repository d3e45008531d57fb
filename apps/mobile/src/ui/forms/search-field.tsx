import { MAX_SEARCH_LENGTH } from '@portal/contract/search-text';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../button';
import { Icon } from '../icon';
import { SPACING, useColors } from '../theme';
import { getInputBoxStyle, TextBox } from './text-box';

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
  const colors = useColors();

  return (
    <View style={[getInputBoxStyle(colors, false), styles.container]}>
      <Icon icon={Search} color="textSecondary" size={20} />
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
      {value !== '' && (
        <IconButton
          icon={X}
          color="textSecondary"
          label={t('common.clearSearch')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center', padding: 0, paddingLeft: SPACING.md },
  input: { flex: 1, padding: SPACING.sm, borderWidth: 0 },
});
