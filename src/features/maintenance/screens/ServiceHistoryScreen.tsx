import type { ReactNode } from 'react';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import type { TextFile } from '../../../platform/FileTransfer';
import { useAppSelector } from '../../../store/hooks';
import { Button, ButtonRow } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { Screen } from '../../../ui/Screen';
import { ScrollArea } from '../../../ui/ScrollArea';
import { Text } from '../../../ui/Text';
import { useFormatter } from '../../../ui/useFormatter';
import { useSaveFile } from '../../../ui/useSaveFile';
import type { Vehicle } from '../../vehicles/vehicle';
import { HeaderValue } from '../components/HeaderValue';
import { RecordList } from '../components/RecordList';
import { ToolboxIllustration } from '../components/ToolboxIllustration';
import { selectStatusContext } from '../maintenanceSelectors';
import { calculateTotalCost, createHistoryCsv } from '../serviceHistory';
import { createHistoryHtml } from '../serviceHistoryPage';
import { selectServiceHistory } from '../taskSelectors';

export function ServiceHistoryScreen({ vehicle }: { vehicle: Vehicle }): ReactNode {
  const navigation = useAppNavigation();
  const formatter = useFormatter();
  const saveFile = useSaveFile();
  const { currentDate, distanceUnit } = useAppSelector(selectStatusContext);
  const entries = useAppSelector((state) => selectServiceHistory(state, vehicle.id));
  const history = { vehicle, entries, distanceUnit, currentDate };

  const saveHistory = (file: TextFile): Promise<void> => saveFile(file, `Saved ${file.fileName}`);

  if (entries.length === 0) {
    return (
      <Screen title="Service history" subtitle={vehicle.name}>
        <ScrollArea>
          <EmptyState
            illustration={<ToolboxIllustration />}
            title="No service yet"
            message="Mark one of this vehicle’s tasks done and it is listed here, ready to print for a buyer or a warranty claim."
          >
            <Button label="See its tasks" variant="secondary" onPress={() => navigation.goBack()} />
          </EmptyState>
        </ScrollArea>
      </Screen>
    );
  }

  const totalCost = calculateTotalCost(entries);
  const countText = formatter.formatCount(entries.length, 'record');
  const headerContent =
    totalCost === null ? (
      <HeaderValue text={countText} />
    ) : (
      <HeaderValue text={formatter.formatCurrency(totalCost)}>
        <Text variant="detail" color="onHeaderMuted">{`in ${countText}`}</Text>
      </HeaderValue>
    );
  const footer = (
    <ButtonRow>
      <Button label="Save CSV" variant="secondary" onPress={() => saveHistory(createHistoryCsv(history))} />
      <Button label="Save to print" onPress={() => saveHistory(createHistoryHtml(history, formatter))} />
    </ButtonRow>
  );
  return (
    <Screen title="Service history" subtitle={vehicle.name} headerContent={headerContent} footer={footer}>
      <RecordList entries={entries} titleField="task" />
    </Screen>
  );
}
