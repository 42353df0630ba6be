import Copy from 'lucide-react-native/icons/copy';
import MapIcon from 'lucide-react-native/icons/map';
import Share from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinDetails } from '../../../lib/text';
import { useDependencies } from '../../../store/useDependencies';
import { Button, ButtonRow } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { IconButton } from '../../../ui/IconButton';
import { useToast } from '../../../ui/overlays/ToastProvider';
import { Text } from '../../../ui/Text';
import type { Campsite } from '../campsite';
import { formatCoordinates } from '../campsiteLocation';
import { createShareText } from '../campsiteText';
import { useLocalityText } from '../towns/useLocalityText';
import { useCopyCoordinates } from '../useCopyCoordinates';
import { useDistanceFormat, useDistanceText } from '../useDistanceText';
import { AccuracyNotice } from './AccuracyNotice';
import { FixAgeText } from './FixAgeText';

export function CampsiteLocationCard({ campsite }: { campsite: Campsite }): ReactNode {
  const { system } = useDependencies();
  const showToast = useToast();
  const copyCoordinates = useCopyCoordinates();
  const formatMeters = useDistanceFormat();
  const distanceText = useDistanceText(campsite);
  const localityText = useLocalityText(campsite);
  const { name, lat, lon, accuracyM } = campsite;

  const openMapsApp = (): Promise<void> =>
    system
      .openMapsApp({ name, lat, lon })
      .catch(() => showToast({ message: 'No maps app opened. Copy the coordinates instead.' }));
  const shareCampsite = (): Promise<void> =>
    system
      .shareText(createShareText(campsite, localityText))
      .catch(() => showToast({ message: 'Sharing did not open. Copy the coordinates instead.' }));

  const details = joinDetails([
    distanceText && `${distanceText} away`,
    accuracyM !== null && `accurate to ${formatMeters(accuracyM)}`,
  ]);
  return (
    <Card style={styles.card}>
      <View style={styles.coordinateRow}>
        <View style={styles.coordinateText}>
          <Text variant="rowTitle">{formatCoordinates(campsite)}</Text>
          {details !== '' && (
            <Text variant="detail" color="textMuted">
              {details}
            </Text>
          )}
          <FixAgeText />
        </View>
        <IconButton icon={Copy} label="Copy coordinates" onPress={() => copyCoordinates(campsite)} />
      </View>
      <AccuracyNotice accuracyM={accuracyM} />
      <ButtonRow>
        <Button label="Open in Maps" variant="secondary" icon={MapIcon} onPress={openMapsApp} />
        <Button label="Share" variant="secondary" icon={Share} onPress={shareCampsite} />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, padding: 14 },
  coordinateRow: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  coordinateText: { flex: 1 },
});
