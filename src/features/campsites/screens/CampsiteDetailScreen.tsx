import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Tent from 'lucide-react-native/icons/tent';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sumNumbers } from '../../../lib/numbers';
import { joinDetails } from '../../../lib/text';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { Button, ButtonRow } from '../../../ui/Button';
import { CardRow } from '../../../ui/Card';
import { List } from '../../../ui/List';
import { ListRow } from '../../../ui/ListRow';
import { MissingRecordScreen } from '../../../ui/MissingRecordScreen';
import { Screen } from '../../../ui/Screen';
import { SectionHeader } from '../../../ui/SectionHeader';
import { useFormatter } from '../../../ui/useFormatter';
import type { Campsite } from '../campsite';
import { startVisit } from '../campsitesCommands';
import { selectCampsiteById, selectCampsiteVisits, selectOpenVisitStatuses } from '../campsitesSelectors';
import { CampsiteFeaturesCard } from '../components/CampsiteFeaturesCard';
import { CampsiteLocationCard } from '../components/CampsiteLocationCard';
import { MapFrame } from '../components/MapFrame';
import { OpenVisitCard } from '../components/OpenVisitCard';
import { VisitRow } from '../components/VisitRow';
import { VisitSheet } from '../components/VisitSheet';
import { CampsiteMap } from '../map/CampsiteMap';
import { countTotalNights } from '../openVisit';
import { useLocalityText } from '../towns/useLocalityText';
import type { Visit } from '../visit';

function LocatorMap({ campsite }: { campsite: Campsite }): ReactNode {
  const navigation = useAppNavigation();
  const campsites = useMemo(() => [campsite], [campsite]);
  const expandMap = useCallback(
    () => navigation.navigate('CampsiteLocation', { campsiteId: campsite.id }),
    [navigation, campsite.id],
  );
  return (
    <MapFrame>
      <CampsiteMap
        campsites={campsites}
        position={undefined}
        onOpenCampsite={expandMap}
        onExpand={expandMap}
      />
    </MapFrame>
  );
}

function CampsiteOverview({ campsite, visits }: { campsite: Campsite; visits: readonly Visit[] }): ReactNode {
  const { formatCount, formatCurrency } = useFormatter();
  const statuses = useAppSelector(selectOpenVisitStatuses);
  const nightCount = countTotalNights(visits, statuses);
  const totalCost = sumNumbers(visits.map((visit) => visit.cost ?? 0));
  return (
    <View style={styles.overview}>
      {statuses
        .filter((status) => status.campsite.id === campsite.id)
        .map((status) => (
          <OpenVisitCard key={status.visit.id} status={status} />
        ))}
      <CampsiteFeaturesCard campsite={campsite} />
      <LocatorMap campsite={campsite} />
      <CampsiteLocationCard campsite={campsite} />
      <SectionHeader
        title="Stays"
        icon={Tent}
        detail={joinDetails([
          nightCount > 0 && formatCount(nightCount, 'night'),
          totalCost > 0 && formatCurrency(totalCost),
        ])}
      />
    </View>
  );
}

function CampsiteDetail({ campsite }: { campsite: Campsite }): ReactNode {
  const campsiteId = campsite.id;
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const localityText = useLocalityText(campsite);
  const visits = useAppSelector((state) => selectCampsiteVisits(state, campsiteId));
  // An unconfirmed visit may still be running, and a second one would restart the count toward the stay limit.
  const canStartVisit = useAppSelector((state) =>
    selectOpenVisitStatuses(state).every(
      (status) => status.campsite.id !== campsiteId || status.state === 'superseded',
    ),
  );
  const [sheet, setSheet] = useState<{ visit?: Visit }>();

  const footer = (
    <ButtonRow>
      <Button
        label="Edit site"
        variant="secondary"
        icon={Pencil}
        onPress={() => navigation.navigate('CampsiteEdit', { campsiteId })}
      />
      {canStartVisit && (
        <Button label="Start stay" icon={Tent} onPress={() => dispatch(startVisit(campsiteId))} />
      )}
    </ButtonRow>
  );
  return (
    <Screen title={campsite.name} subtitle={localityText} footer={footer}>
      <List
        data={visits}
        keyExtractor={(visit) => visit.id}
        ListHeaderComponent={<CampsiteOverview campsite={campsite} visits={visits} />}
        renderItem={({ item: visit, index }) => (
          <CardRow isFirst={index === 0} isLast={false}>
            <VisitRow visit={visit} onPress={() => setSheet({ visit })} />
          </CardRow>
        )}
        ListFooterComponent={
          <CardRow isFirst={visits.length === 0} isLast>
            <ListRow
              icon={Plus}
              title="Add stay"
              detail={visits.length === 0 ? 'No stays yet. Add one from the past.' : undefined}
              onPress={() => setSheet({})}
            />
          </CardRow>
        }
      />
      {sheet && <VisitSheet campsite={campsite} visit={sheet.visit} onClose={() => setSheet(undefined)} />}
    </Screen>
  );
}

export function CampsiteDetailScreen({ campsiteId }: { campsiteId: string }): ReactNode {
  const campsite = useAppSelector((state) => selectCampsiteById(state, campsiteId));
  return campsite ? <CampsiteDetail campsite={campsite} /> : <MissingRecordScreen recordName="site" />;
}

const styles = StyleSheet.create({ overview: { gap: 10, paddingTop: 4, paddingBottom: 8 } });
