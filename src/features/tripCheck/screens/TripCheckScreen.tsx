import Pencil from 'lucide-react-native/icons/pencil';
import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useAppSelector } from '../../../store/hooks';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { IconButton } from '../../../ui/IconButton';
import { Screen } from '../../../ui/Screen';
import { ScrollArea } from '../../../ui/ScrollArea';
import { Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme';
import { useFormatter } from '../../../ui/useFormatter';
import { useScreenSize } from '../../../ui/useScreenSize';
import { selectDistanceUnit } from '../../settings/settingsSelectors';
import { MapIllustration } from '../components/MapIllustration';
import { ReportList } from '../components/ReportList';
import type { Trip } from '../trip';
import { selectCurrentTrip, selectDestination, selectTripReport } from '../tripCheckSelectors';
import { describeReport, describeTrip } from '../tripText';

function NoTripScreen(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Screen title="Trip check">
      <ScrollArea>
        <EmptyState
          illustration={<MapIllustration />}
          title="No trip planned"
          message="Say when you leave and for how long. You will see what service, supplies and power need before you go."
        >
          <Button label="Plan a trip" icon={Route} onPress={() => navigation.navigate('TripEdit')} />
          <Button label="Restore a backup" variant="text" onPress={() => navigation.navigate('Backup')} />
        </EmptyState>
      </ScrollArea>
    </Screen>
  );
}

function ReportScreen({ trip }: { trip: Trip }): ReactNode {
  const navigation = useAppNavigation();
  const formatter = useFormatter();
  const distanceUnit = useAppSelector(selectDistanceUnit);
  const report = useAppSelector(selectTripReport);
  const destination = useAppSelector(selectDestination);
  const { isNarrow } = useScreenSize();
  const { hasLargeText } = useTheme();
  const checklistLabel = hasLargeText ? 'Departure checklist' : 'Open departure checklist';
  const summary = (
    <View style={styles.summary}>
      <View style={styles.summaryText}>
        <Text variant={isNarrow ? 'heading' : 'title'} color="onHeader">
          {describeReport(report, formatter)}
        </Text>
        <Text variant="detail" color="onHeaderMuted" numberOfLines={3}>
          {describeTrip(trip, distanceUnit, formatter)}
        </Text>
      </View>
      <IconButton
        variant="header"
        icon={Pencil}
        label="Edit trip"
        onPress={() => navigation.navigate('TripEdit')}
      />
    </View>
  );
  return (
    <Screen
      title="Trip check"
      subtitle={destination?.name}
      headerContent={summary}
      footer={<Button label={checklistLabel} onPress={() => navigation.navigate('Checklist')} />}
    >
      <ReportList trip={trip} report={report} />
    </Screen>
  );
}

export function TripCheckScreen(): ReactNode {
  const trip = useAppSelector(selectCurrentTrip);
  return trip ? <ReportScreen trip={trip} /> : <NoTripScreen />;
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  summaryText: { flex: 1, gap: 2 },
});
