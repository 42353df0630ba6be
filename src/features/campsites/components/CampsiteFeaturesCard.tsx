import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../ui/Badge';
import { Card } from '../../../ui/Card';
import { Text } from '../../../ui/Text';
import { useFormatter } from '../../../ui/useFormatter';
import { AMENITIES, AMENITY_LABELS, type Campsite } from '../campsite';
import { AMENITY_ICONS } from './amenityIcons';
import { Stars } from './Stars';

export function CampsiteFeaturesCard({ campsite }: { campsite: Campsite }): ReactNode {
  const { formatNumber } = useFormatter();
  const { rating, visitLimitNights, notes } = campsite;
  const amenities = AMENITIES.filter((amenity) => campsite[amenity]);
  return (
    <Card style={styles.card}>
      {rating === null ? <Text variant="rowTitle">Not rated yet</Text> : <Stars rating={rating} size={26} />}
      <View style={styles.badges}>
        {amenities.map((amenity) => (
          <Badge key={amenity} icon={AMENITY_ICONS[amenity]} label={AMENITY_LABELS[amenity]} />
        ))}
        {amenities.length === 0 && (
          <Text variant="detail" color="textMuted">
            No amenities noted
          </Text>
        )}
        {visitLimitNights !== null && (
          <Badge tone="warning" icon={Hourglass} label={`${formatNumber(visitLimitNights)}-night limit`} />
        )}
      </View>
      {notes ? <Text>{notes}</Text> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, padding: 14 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
});
