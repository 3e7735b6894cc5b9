import { IconButton } from '@/components/ui/IconButton';
import { Input } from '@/components/ui/Input';
import type { Find } from '@/hooks/hall/useFind';

import { useStyles } from './SearchField.styles';

interface SearchFieldProps {
  find: Find;
  onFocusChange(isFocused: boolean): void;
}

export function SearchField({ find, onFocusChange }: SearchFieldProps) {
  const styles = useStyles();
  const { query, setQuery, prepareSearch } = find;
  return (
    <Input
      label="Search quotes"
      placeholder="Search quotes"
      icon="search"
      value={query}
      onChangeText={setQuery}
      onFocus={() => {
        onFocusChange(true);
        prepareSearch();
      }}
      onBlur={() => onFocusChange(false)}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      frameStyle={styles.pill}
      trailing={
        query !== '' && (
          <IconButton
            label="Clear search"
            icon="close-circle"
            size="md"
            color="secondary"
            onPress={() => setQuery('')}
          />
        )
      }
    />
  );
}
