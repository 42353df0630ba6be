import Navigation from 'lucide-react-native/icons/navigation';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinDetails } from '../../../lib/text';
import { useAppSelector } from '../../../store/hooks';
import { Card } from '../../../ui/Card';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { RADIUS, useTheme } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { useFormatter } from '../../../ui/useFormatter';
import { AMENITIES, AMENITY_LABELS, type Campsite } from '../campsite';
import { formatCoordinates } from '../campsiteLocation';
import { selectActiveVisitStatus, selectCampsiteVisits } from '../campsitesSelectors';
import { describeVisitDuration } from '../campsiteText';
import { useLocalityText } from '../towns/useLocalityText';
import { useDistanceText } from '../useDistanceText';
import { AMENITY_ICONS } from './amenityIcons';
import { Stars } from './Stars';

function LocationText({ campsite }: { campsite: Campsite }): ReactNode {
  const localityText = useLocalityText(campsite);
  return (
    <View style={styles.location}>
      {localityText !== undefined && (
        <Text variant="detail" color="textMuted" style={styles.locality}>
          {localityText}
        </Text>
      )}
      <Text variant="detail" color="textMuted">
        {formatCoordinates(campsite, 4)}
      </Text>
    </View>
  );
}

function DistanceText({ campsite }: { campsite: Campsite }): ReactNode {
  const distanceText = useDistanceText(campsite);
  if (distanceText === undefined) return null;
  return (
    <View style={styles.distance}>
      <Icon icon={Navigation} size={14} color="primary" />
      <Text variant="rowTitle" color="primary">
        {distanceText}
      </Text>
    </View>
  );
}

function LastVisitText({ campsiteId }: { campsiteId: string }): ReactNode {
  const formatter = useFormatter();
  const lastVisit = useAppSelector((state) => selectCampsiteVisits(state, campsiteId)[0]);
  const activeStatus = useAppSelector((state) => selectActiveVisitStatus(state, campsiteId));
  return (
    <Text variant="detail" color="textMuted">
      {lastVisit
        ? joinDetails([
            formatter.formatDate(lastVisit.date),
            describeVisitDuration(lastVisit, activeStatus, formatter),
          ])
        : 'No stays yet'}
    </Text>
  );
}

interface CampsiteRowProps {
  campsite: Campsite;
  onOpen: (campsiteId: string) => void;
}

export const CampsiteRow = memo(function CampsiteRow({ campsite, onOpen }: CampsiteRowProps): ReactNode {
  const { colors, hasLargeText } = useTheme();
  return (
    <Touchable onPress={() => onOpen(campsite.id)} style={styles.target}>
      <Card style={styles.card}>
        <View style={!hasLargeText && styles.titleRow}>
          <Text variant="rowTitle" numberOfLines={2} style={!hasLargeText && styles.name}>
            {campsite.name}
          </Text>
          <DistanceText campsite={campsite} />
        </View>
        <LocationText campsite={campsite} />
        <View style={styles.summaryRow}>
          {campsite.rating !== null && <Stars rating={campsite.rating} />}
          <LastVisitText campsiteId={campsite.id} />
          <View style={styles.amenities}>
            {AMENITIES.filter((amenity) => campsite[amenity]).map((amenity) => (
              <View
                key={amenity}
                accessible
                role="img"
                aria-label={AMENITY_LABELS[amenity]}
                style={[styles.amenity, { backgroundColor: colors.primaryTint }]}
              >
                <Icon icon={AMENITY_ICONS[amenity]} size={15} color="primary" />
              </View>
            ))}
          </View>
        </View>
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  target: { marginBottom: 10 },
  card: { gap: 3, paddingHorizontal: 14, paddingVertical: 12 },
  titleRow: { flexDirection: 'row', alignItems: 'flex-start', gap: 12 },
  name: { flex: 1 },
  location: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 10 },
  locality: { flexShrink: 1 },
  distance: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  summaryRow: {
    minHeight: 28,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    rowGap: 4,
  },
  amenities: { flexDirection: 'row', gap: 4, marginLeft: 'auto' },
  amenity: { padding: 5, borderRadius: RADIUS.badge },
});
