import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { useTheme } from '../theme';
import { getFieldBoxStyle } from './Field';
import { Input } from './Input';

interface SearchFieldProps {
  /** Placeholder and accessible name. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[getFieldBoxStyle(colors, {}), styles.box]}>
      <Icon icon={Search} size={20} color="textMuted" />
      <Input
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        enterKeyHint="search"
        autoCorrect={false}
        autoCapitalize="none"
      />
      {value !== '' && (
        <IconButton variant="plain" icon={X} label="Clear search" onPress={() => onChangeText('')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ box: { paddingLeft: 14 } });
