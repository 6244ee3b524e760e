import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { TextField } from '@/components/ui/TextField';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { MAX_SEARCH_QUERY_LENGTH } from '@domain/search/searchQuery';

interface SearchFieldProps {
  /** The applied query. A change from outside replaces the typed text. */
  queryText: string;
  onQueryChange: (queryText: string) => void;
  onSubmit: (queryText: string) => void;
  onFocus: () => void;
}

const DEBOUNCE_MS = 300;

/** Holds the typed text itself, so that a keystroke re-renders only this field. */
export function SearchField({
  queryText,
  onQueryChange,
  onSubmit,
  onFocus,
}: SearchFieldProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('list');
  const [typedText, setTypedText] = useState(queryText);
  const [knownQueryText, setKnownQueryText] = useState(queryText);
  if (queryText !== knownQueryText) {
    setKnownQueryText(queryText);
    setTypedText(queryText);
  }

  function applyText(text: string): void {
    setKnownQueryText(text);
    onQueryChange(text);
  }
  const applyTypedText = useEffectEvent(() => applyText(typedText));

  useEffect(() => {
    if (typedText === queryText) return undefined;
    const timeout = setTimeout(() => applyTypedText(), DEBOUNCE_MS);
    return () => clearTimeout(timeout);
  }, [typedText, queryText]);

  function clearText(): void {
    setTypedText('');
    applyText('');
  }

  function submitText(): void {
    applyText(typedText);
    onSubmit(typedText);
  }

  return (
    <View style={styles.field}>
      <TextField
        label={t('search.label')}
        isLabelHidden
        role="searchbox"
        icon="search"
        placeholder={t('search.placeholder')}
        value={typedText}
        maxLength={MAX_SEARCH_QUERY_LENGTH}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        boxStyle={styles.box}
        onChangeText={setTypedText}
        onSubmitEditing={submitText}
        onFocus={onFocus}
        accessory={
          typedText !== '' && (
            <IconButton
              icon="close-circle"
              variant="plain"
              label={t('search.clear')}
              onPress={clearText}
            />
          )
        }
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { flex: 1 },
  box: { paddingRight: 0, backgroundColor: colors.cardBackground },
}));
