import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppDispatch } from '../../../store/hooks';
import { Button, ButtonRow } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { Notice } from '../../../ui/Notice';
import { useToast } from '../../../ui/overlays/ToastProvider';
import { ProgressBar } from '../../../ui/ProgressBar';
import { Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme';
import { useFormatter } from '../../../ui/useFormatter';
import { updateVisit } from '../campsitesCommands';
import { formatNightNumber, getNightNumber, type OpenVisitStatus } from '../openVisit';
import { EndVisitSheet } from './EndVisitSheet';

interface OpenVisitCardProps {
  status: OpenVisitStatus;
}

function ActiveVisitCard({ status }: OpenVisitCardProps): ReactNode {
  const { visit, campsite } = status;
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { formatCount } = useFormatter();
  const { hasLargeText } = useTheme();
  const nightNumber = getNightNumber(status);
  const limit = campsite.visitLimitNights ?? Infinity;
  const limitColor = nightNumber > limit ? 'danger' : 'warning';

  async function endVisit(): Promise<void> {
    const nights = nightNumber - 1;
    const outcome = await dispatch(updateVisit({ visitId: visit.id, changes: { isOpen: false, nights } }));
    if (!outcome.isCommitted) return;
    showToast({
      message: nights === 0 ? 'Saved as a day visit' : `Stay ended after ${formatCount(nights, 'night')}`,
      onUndo: () => dispatch(updateVisit({ visitId: visit.id, changes: { isOpen: true } })),
    });
  }

  return (
    <Card style={styles.card}>
      <View style={hasLargeText ? styles.column : styles.row}>
        <View style={!hasLargeText && styles.text}>
          <Text variant="quantity">{formatNightNumber(status)}</Text>
          <Text variant="detail" color="textMuted" numberOfLines={2}>
            at {campsite.name}
          </Text>
          {nightNumber >= limit && (
            <Text variant="label" color={limitColor}>
              {nightNumber > limit ? 'Past the stay limit' : 'Last night allowed'}
            </Text>
          )}
        </View>
        <Button label="End stay" variant="secondary" onPress={endVisit} />
      </View>
      {campsite.visitLimitNights !== null && (
        <ProgressBar fraction={nightNumber / limit} color={nightNumber > limit ? 'danger' : 'accent'} />
      )}
    </Card>
  );
}

function VisitQuestionNotice({ status: { visit, campsite, state } }: OpenVisitCardProps): ReactNode {
  const dispatch = useAppDispatch();
  const { formatDate } = useFormatter();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const canContinue = state === 'unconfirmed';
  return (
    <>
      <Notice
        tone="warning"
        title={canContinue ? `Still at ${campsite.name}?` : `When did you leave ${campsite.name}?`}
        message={`You arrived on ${formatDate(visit.date)}. These nights count once you answer.`}
      >
        <ButtonRow>
          {canContinue && (
            <Button
              label="Still here"
              variant="secondary"
              onPress={() => dispatch(updateVisit({ visitId: visit.id, changes: { isOpen: true } }))}
            />
          )}
          <Button
            label={canContinue ? 'I left' : 'Set the date'}
            variant="secondary"
            onPress={() => setIsSheetOpen(true)}
          />
        </ButtonRow>
      </Notice>
      {isSheetOpen && <EndVisitSheet visit={visit} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

/** Shows the night number of an active visit, and asks about any other open visit. */
export function OpenVisitCard({ status }: OpenVisitCardProps): ReactNode {
  return status.state === 'active' ? (
    <ActiveVisitCard status={status} />
  ) : (
    <VisitQuestionNotice status={status} />
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 14, paddingVertical: 12 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  column: { gap: 8 },
  text: { flex: 1 },
});
