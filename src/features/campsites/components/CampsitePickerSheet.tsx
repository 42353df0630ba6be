import Check from 'lucide-react-native/icons/check';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinDetails } from '../../../lib/text';
import { useAppSelector } from '../../../store/hooks';
import { CardRow } from '../../../ui/Card';
import { EmptyState, NoMatches } from '../../../ui/EmptyState';
import { SearchField } from '../../../ui/fields/SearchField';
import { Icon } from '../../../ui/Icon';
import { List } from '../../../ui/List';
import { ListRow } from '../../../ui/ListRow';
import { Sheet } from '../../../ui/overlays/Sheet';
import { SCREEN_MARGIN } from '../../../ui/theme';
import type { Campsite } from '../campsite';
import { filterCampsites } from '../campsiteFilters';
import { formatCoordinates } from '../campsiteLocation';
import { selectCampsiteMap, selectVisitsByCampsiteId } from '../campsitesSelectors';
import { useDistanceText } from '../useDistanceText';
import { useSortedCampsites } from '../useSortedCampsites';
import { TentIllustration } from './TentIllustration';

interface CampsiteOptionsProps {
  selectedId?: string | null;
  onSelect: (campsite: Campsite) => void;
}

function CampsiteOption({
  campsite,
  selectedId,
  onSelect,
}: CampsiteOptionsProps & { campsite: Campsite }): ReactNode {
  const isSelected = campsite.id === selectedId;
  return (
    <ListRow
      role="radio"
      isChecked={isSelected}
      title={campsite.name}
      detail={joinDetails([useDistanceText(campsite), formatCoordinates(campsite, 4)])}
      trailing={isSelected ? <Icon icon={Check} color="primary" /> : null}
      onPress={() => onSelect(campsite)}
    />
  );
}

function CampsiteOptions(props: CampsiteOptionsProps): ReactNode {
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const campsites = useSortedCampsites('distance');
  const visitsByCampsiteId = useAppSelector(selectVisitsByCampsiteId);
  const matches = useMemo(
    () => filterCampsites(campsites, visitsByCampsiteId, { query: deferredQuery, amenities: [] }),
    [campsites, visitsByCampsiteId, deferredQuery],
  );

  return (
    <>
      <View style={styles.search}>
        <SearchField label="Search sites" value={query} onChangeText={setQuery} />
      </View>
      <List
        data={matches}
        scrollResetKey={deferredQuery}
        ListEmptyComponent={<NoMatches onClearFilters={() => setQuery('')} />}
        renderItem={({ item: campsite, index }) => (
          <CardRow isFirst={index === 0} isLast={index === matches.length - 1}>
            <CampsiteOption campsite={campsite} {...props} />
          </CardRow>
        )}
      />
    </>
  );
}

/** Selects a saved campsite, nearest first. It calls `onClose` after `onSelect`. */
export function CampsitePickerSheet({
  selectedId,
  onSelect,
  onClose,
}: CampsiteOptionsProps & { onClose: () => void }): ReactNode {
  const hasCampsites = useAppSelector((state) => selectCampsiteMap(state).size > 0);

  function selectCampsite(campsite: Campsite): void {
    onSelect(campsite);
    onClose();
  }

  return (
    <Sheet title="Choose a site" onClose={onClose} hasList={hasCampsites}>
      {hasCampsites ? (
        <CampsiteOptions selectedId={selectedId} onSelect={selectCampsite} />
      ) : (
        <EmptyState
          illustration={<TentIllustration />}
          title="No sites yet"
          message="Save or import a site in the Camp Log, and you can choose it here."
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: 4 } });
