import type { ListRenderItem } from '@shopify/flash-list';
import { memo, useCallback, useDeferredValue, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { NoMatches } from '../../../ui/EmptyState';
import { List } from '../../../ui/List';
import { useIsCompact } from '../../../ui/useIsCompact';
import type { Campsite } from '../campsite';
import { selectOpenVisitStatuses } from '../campsitesSelectors';
import { filtersCleared, selectCampsiteFilters, selectSortOrder } from '../campsitesSlice';
import { useTownData } from '../towns/useTownData';
import { useFilteredCampsites } from '../useFilteredCampsites';
import { useSortedCampsites } from '../useSortedCampsites';
import { CampsiteListControls } from './CampsiteListControls';
import { CampsiteRow } from './CampsiteRow';
import { FilteredCampsiteMap } from './FilteredCampsiteMap';
import { FixAgeText } from './FixAgeText';
import { MapFrame } from './MapFrame';
import { OpenVisitCard } from './OpenVisitCard';

const Overview = memo(function Overview(): ReactNode {
  const navigation = useAppNavigation();
  const statuses = useAppSelector(selectOpenVisitStatuses);
  const expandMap = useCallback(() => navigation.navigate('CampsiteMap'), [navigation]);
  const isCompact = useIsCompact();
  // In a compact layout, an open visit and the map together would leave no space for the first row.
  const hasMap = !isCompact || statuses.length === 0;
  return (
    <View style={styles.overview}>
      {statuses.map((status) => (
        <OpenVisitCard key={status.visit.id} status={status} />
      ))}
      {hasMap && (
        <MapFrame>
          <FilteredCampsiteMap onExpand={expandMap} />
        </MapFrame>
      )}
    </View>
  );
});

function ListHeader(): ReactNode {
  // During a search, the overview would push the results under the keyboard.
  const hasQuery = useDeferredValue(useAppSelector((state) => selectCampsiteFilters(state).query !== ''));
  return (
    <View style={styles.header}>
      {!hasQuery && <Overview />}
      <CampsiteListControls />
      <FixAgeText />
    </View>
  );
}

const getCampsiteKey = (campsite: Campsite): string => campsite.id;

interface RowListProps {
  campsites: readonly Campsite[];
  query: string;
}

const RowList = memo(function RowList({ campsites, query }: RowListProps): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const openCampsite = useCallback(
    (campsiteId: string) => navigation.navigate('CampsiteDetail', { campsiteId }),
    [navigation],
  );
  const renderRow = useCallback<ListRenderItem<Campsite>>(
    ({ item: campsite }) => <CampsiteRow campsite={campsite} onOpen={openCampsite} />,
    [openCampsite],
  );
  // The locality can add a line to a row, so the list must measure again in the commit that shows it.
  const townData = useTownData();
  return (
    <List
      data={campsites}
      extraData={townData}
      renderItem={renderRow}
      keyExtractor={getCampsiteKey}
      scrollResetKey={query}
      ListHeaderComponent={ListHeader}
      ListEmptyComponent={<NoMatches onClearFilters={() => dispatch(filtersCleared())} />}
    />
  );
});

export function CampsiteList(): ReactNode {
  const campsites = useFilteredCampsites(useSortedCampsites(useAppSelector(selectSortOrder)));
  const query = useDeferredValue(useAppSelector((state) => selectCampsiteFilters(state).query));
  return <RowList campsites={campsites} query={query} />;
}

const styles = StyleSheet.create({
  header: { gap: 6, paddingBottom: 6 },
  overview: { gap: 10, paddingTop: 2 },
});
