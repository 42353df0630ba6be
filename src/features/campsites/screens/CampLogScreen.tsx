import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapIcon from 'lucide-react-native/icons/map';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinDetails } from '../../../lib/text';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { Button, ButtonRow } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { SearchField } from '../../../ui/fields/SearchField';
import { FloatingButton } from '../../../ui/FloatingButton';
import { IconButton } from '../../../ui/IconButton';
import { Screen } from '../../../ui/Screen';
import { ScrollArea } from '../../../ui/ScrollArea';
import { useFormatter } from '../../../ui/useFormatter';
import { selectCampsiteMap, selectTotalNightCount } from '../campsitesSelectors';
import { queryChanged, selectCampsiteFilters } from '../campsitesSlice';
import { CampLogMenu } from '../components/CampLogMenu';
import { CampsiteList } from '../components/CampsiteList';
import { SaveHereSheet } from '../components/SaveHereSheet';
import { TentIllustration } from '../components/TentIllustration';

function CampLogSummary(): ReactNode {
  const { formatCount } = useFormatter();
  const campsiteCount = useAppSelector((state) => selectCampsiteMap(state).size);
  const nightCount = useAppSelector(selectTotalNightCount);
  return joinDetails([
    formatCount(campsiteCount, 'site'),
    nightCount > 0 && formatCount(nightCount, 'night'),
  ]);
}

function MapButton(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <IconButton
      variant="header"
      icon={MapIcon}
      label="Show map"
      onPress={() => navigation.navigate('CampsiteMap')}
    />
  );
}

function CampsiteSearchField(): ReactNode {
  const dispatch = useAppDispatch();
  const query = useAppSelector((state) => selectCampsiteFilters(state).query);
  return (
    <SearchField label="Search sites" value={query} onChangeText={(text) => dispatch(queryChanged(text))} />
  );
}

function SearchBar(): ReactNode {
  return (
    <View style={styles.searchBar}>
      <View style={styles.searchField}>
        <CampsiteSearchField />
      </View>
      <MapButton />
      <CampLogMenu />
    </View>
  );
}

function SaveHereButton({ isFloating }: { isFloating?: boolean }): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const ButtonComponent = isFloating ? FloatingButton : Button;
  return (
    <>
      <ButtonComponent label="Save here" icon={LocateFixed} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && <SaveHereSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

export function CampLogScreen(): ReactNode {
  const navigation = useAppNavigation();
  const hasCampsites = useAppSelector((state) => selectCampsiteMap(state).size > 0);

  if (!hasCampsites) {
    return (
      <Screen title="Camp Log" subtitle="Sites worth coming back to">
        <ScrollArea>
          <EmptyState
            illustration={<TentIllustration />}
            title="No sites yet"
            message="Save the spot where you are, and find it again with no signal."
          >
            <SaveHereButton />
            <ButtonRow>
              <Button
                label="Enter coordinates"
                variant="secondary"
                onPress={() => navigation.navigate('NewCampsite')}
              />
              <Button
                label="Import sites"
                variant="secondary"
                onPress={() => navigation.navigate('FileImport', { kind: 'campsites' })}
              />
            </ButtonRow>
            <Button label="Restore a backup" variant="text" onPress={() => navigation.navigate('Backup')} />
          </EmptyState>
        </ScrollArea>
      </Screen>
    );
  }

  return (
    <Screen title="Camp Log" subtitle={<CampLogSummary />} headerContent={<SearchBar />}>
      <CampsiteList />
      <SaveHereButton isFloating />
    </Screen>
  );
}

const styles = StyleSheet.create({
  searchBar: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  searchField: { flex: 1 },
});
