import Check from 'lucide-react-native/icons/check';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { normalizeText } from '../../lib/text';
import { CardRow, RowCard } from '../Card';
import { NoMatches } from '../EmptyState';
import { SearchField } from '../fields/SearchField';
import { Icon } from '../Icon';
import { List } from '../List';
import { ListRow } from '../ListRow';
import { SCREEN_MARGIN } from '../theme';
import { Sheet } from './Sheet';

export interface Option<Value> {
  value: Value;
  label: string;
  detail?: string;
}

interface OptionSheetProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  selectedValue?: Value;
  /** The sheet calls `onClose` after this. */
  onSelect: (value: Value) => void;
  onClose: () => void;
  footer?: ReactNode;
}

/** Above this count the options are searchable and virtualized. */
const MAX_PLAIN_OPTION_COUNT = 8;

interface SearchableOptionsProps<Value> {
  options: readonly Option<Value>[];
  renderOption: (option: Option<Value>) => ReactNode;
}

function SearchableOptions<Value>({ options, renderOption }: SearchableOptionsProps<Value>): ReactNode {
  const [query, setQuery] = useState('');
  const matchingOptions = useMemo(() => {
    const normalizedQuery = normalizeText(query);
    if (normalizedQuery === '') return options;
    return options.filter((option) =>
      normalizeText(`${option.label} ${option.detail ?? ''}`).includes(normalizedQuery),
    );
  }, [options, query]);

  return (
    <>
      <View style={styles.search}>
        <SearchField label="Search" value={query} onChangeText={setQuery} />
      </View>
      <List
        data={matchingOptions}
        scrollResetKey={query}
        ListEmptyComponent={<NoMatches onClearFilters={() => setQuery('')} />}
        renderItem={({ item: option, index }) => (
          <CardRow isFirst={index === 0} isLast={index === matchingOptions.length - 1}>
            {renderOption(option)}
          </CardRow>
        )}
      />
    </>
  );
}

/** Selects one of any number of options. */
export function OptionSheet<Value>({
  title,
  options,
  selectedValue,
  onSelect,
  onClose,
  footer,
}: OptionSheetProps<Value>): ReactNode {
  function renderOption({ value, label, detail }: Option<Value>): ReactNode {
    const isSelected = value === selectedValue;
    return (
      <ListRow
        role="radio"
        isChecked={isSelected}
        title={label}
        detail={detail}
        trailing={isSelected ? <Icon icon={Check} color="primary" /> : null}
        onPress={() => {
          onSelect(value);
          onClose();
        }}
      />
    );
  }

  const hasList = options.length > MAX_PLAIN_OPTION_COUNT;
  return (
    <Sheet title={title} onClose={onClose} hasList={hasList} footer={footer}>
      {hasList ? (
        <SearchableOptions options={options} renderOption={renderOption} />
      ) : (
        <RowCard>
          {options.map((option) => (
            <View key={String(option.value)}>{renderOption(option)}</View>
          ))}
        </RowCard>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: 4 } });
