import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../constants';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input } from './Input';

const DEBOUNCE_MS = 250;

/**
 * Owns the typed text, so a keystroke re-renders no list. After a pause it calls onSearch,
 * which must be stable, with the trimmed text or undefined.
 */
export const SearchBar = ({ placeholder, onSearch, ...props }) => {
  const { t } = useTranslation();
  const [text, setText] = useState('');

  useEffect(() => {
    const timeoutId = setTimeout(
      () => onSearch(text.trim() || undefined),
      DEBOUNCE_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [text, onSearch]);

  return (
    <Input
      role="searchbox"
      aria-label={t('common.search')}
      placeholder={placeholder}
      value={text}
      onChangeText={setText}
      maxLength={100}
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon name="magnify" color={colors.textSecondary} />}
      trailing={
        text !== '' && (
          <IconButton
            icon="close"
            label={t('common.clear')}
            onPress={() => setText('')}
            style={styles.clearButton}
          />
        )
      }
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  clearButton: { marginRight: -spacing.md },
});
