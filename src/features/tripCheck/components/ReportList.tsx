import Eye from 'lucide-react-native/icons/eye';
import Package from 'lucide-react-native/icons/package';
import Sun from 'lucide-react-native/icons/sun';
import Wrench from 'lucide-react-native/icons/wrench';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppDispatch } from '../../../store/hooks';
import { Button } from '../../../ui/Button';
import { CardRow } from '../../../ui/Card';
import { List } from '../../../ui/List';
import { Notice } from '../../../ui/Notice';
import { SectionHeader } from '../../../ui/SectionHeader';
import { useFormatter } from '../../../ui/useFormatter';
import type { Trip } from '../trip';
import { clearDismissals } from '../tripCheckCommands';
import { listReportEntries, type ReportEntry, type TripReport } from '../tripReport';
import { FindingRow } from './FindingRow';
import { SectionStatusRow } from './SectionStatusRow';

const SECTION_HEADERS = {
  service: { title: 'Service', icon: Wrench },
  supplies: { title: 'Supplies', icon: Package },
  power: { title: 'Power', icon: Sun },
};

export function ReportList({ trip, report }: { trip: Trip; report: TripReport }): ReactNode {
  const dispatch = useAppDispatch();
  const { formatNumber } = useFormatter();
  const entries = useMemo(() => listReportEntries(report), [report]);

  function renderEntry({ item: entry }: { item: ReportEntry }): ReactElement {
    switch (entry.type) {
      case 'header':
        return (
          <View style={styles.spacing}>
            <SectionHeader
              {...SECTION_HEADERS[entry.section]}
              detail={entry.findingCount > 0 ? formatNumber(entry.findingCount) : undefined}
            />
          </View>
        );
      case 'finding':
        return (
          <CardRow isFirst={entry.isFirst} isLast={entry.isLast}>
            <FindingRow finding={entry.finding} trip={trip} />
          </CardRow>
        );
      case 'status':
        return (
          <CardRow isFirst isLast>
            <SectionStatusRow section={entry.section} status={entry.status} />
          </CardRow>
        );
    }
  }

  const isReady = report.findingCount === 0 && report.uncheckedSectionCount === 0;
  const header = (
    <View style={styles.spacing}>
      <Notice
        tone="success"
        title="Have a good trip"
        message="If anything comes up before you return, it will show here."
      />
    </View>
  );
  const footer = (
    <View style={styles.spacing}>
      <Button label="Show dismissed" variant="text" icon={Eye} onPress={() => dispatch(clearDismissals())} />
    </View>
  );
  return (
    <List
      data={entries}
      renderItem={renderEntry}
      keyExtractor={(entry) => entry.key}
      getItemType={(entry) => entry.type}
      ListHeaderComponent={isReady ? header : null}
      ListFooterComponent={report.hasDismissedFindings ? footer : null}
    />
  );
}

const styles = StyleSheet.create({ spacing: { paddingVertical: 8 } });
