import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinDetails } from '../../../lib/text';
import { useAppSelector } from '../../../store/hooks';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { Touchable } from '../../../ui/Touchable';
import { useFormatter } from '../../../ui/useFormatter';
import { selectActiveVisitStatus } from '../campsitesSelectors';
import { describeVisitDuration } from '../campsiteText';
import type { Visit } from '../visit';
import { Stars } from './Stars';

export function VisitRow({ visit, onPress }: { visit: Visit; onPress: () => void }): ReactNode {
  const formatter = useFormatter();
  const activeStatus = useAppSelector((state) => selectActiveVisitStatus(state, visit.campsiteId));
  const details = joinDetails([
    describeVisitDuration(visit, activeStatus, formatter),
    visit.campsiteNumber && `Site ${visit.campsiteNumber}`,
    visit.cost !== null && (visit.cost === 0 ? 'Free' : formatter.formatCurrency(visit.cost)),
  ]);
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <Text variant="rowTitle">{formatter.formatFullDate(visit.date)}</Text>
          {visit.rating !== null && <Stars rating={visit.rating} size={15} />}
        </View>
        <Text variant="detail" color="textMuted">
          {details || 'Add nights, cost or notes'}
        </Text>
        {visit.notes ? (
          <Text variant="detail" numberOfLines={4}>
            {visit.notes}
          </Text>
        ) : null}
      </View>
      <Icon icon={ChevronRight} size={20} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: 14, paddingVertical: 11 },
  text: { flex: 1, gap: 2 },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 10 },
});
