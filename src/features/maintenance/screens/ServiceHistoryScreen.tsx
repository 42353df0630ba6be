import Printer from 'lucide-react-native/icons/printer';
import Sheet from 'lucide-react-native/icons/sheet';
import { useRef, type ReactNode } from 'react';
import type { TextFile } from '../../../platform/FileTransfer';
import { useAppSelector } from '../../../store/hooks';
import { useDependencies } from '../../../store/useDependencies';
import { Button, ButtonRow } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { useToast } from '../../../ui/overlays/ToastProvider';
import { Screen } from '../../../ui/Screen';
import { ScrollArea } from '../../../ui/ScrollArea';
import { Text } from '../../../ui/Text';
import { useFormatter } from '../../../ui/useFormatter';
import type { Vehicle } from '../../vehicles/vehicle';
import { HeaderAnswer } from '../components/HeaderAnswer';
import { RecordList } from '../components/RecordList';
import { ToolboxIllustration } from '../components/ToolboxIllustration';
import { selectStatusContext } from '../maintenanceSelectors';
import { calculateTotalCost, createHistoryCsv, createHistoryHtml } from '../serviceHistory';
import { selectServiceHistory } from '../taskSelectors';

export function ServiceHistoryScreen({ vehicle }: { vehicle: Vehicle }): ReactNode {
  const { fileTransfer } = useDependencies();
  const formatter = useFormatter();
  const showToast = useToast();
  const { currentDate, distanceUnit } = useAppSelector(selectStatusContext);
  const entries = useAppSelector((state) => selectServiceHistory(state, vehicle.id));
  const isSavingRef = useRef(false);
  const history = { vehicle, entries, distanceUnit, currentDate };

  async function saveFile(file: TextFile): Promise<void> {
    if (isSavingRef.current) return;
    isSavingRef.current = true;
    try {
      if ((await fileTransfer.saveFile(file)) === 'saved') showToast({ message: `Saved ${file.fileName}` });
    } catch {
      showToast({ message: 'The file could not be saved. Check the free space, or pick another folder.' });
    } finally {
      isSavingRef.current = false;
    }
  }

  if (entries.length === 0) {
    return (
      <Screen title="Service history" subtitle={vehicle.name}>
        <ScrollArea>
          <EmptyState
            illustration={<ToolboxIllustration />}
            title="No service yet"
            message="Mark one of this vehicle’s tasks done and it is listed here, ready to print for a buyer or a warranty claim."
          />
        </ScrollArea>
      </Screen>
    );
  }

  const headerContent = (
    <HeaderAnswer text={formatter.formatCurrency(calculateTotalCost(entries))}>
      <Text variant="detail" color="onHeaderMuted">
        {`in ${formatter.formatCount(entries.length, 'record')}`}
      </Text>
    </HeaderAnswer>
  );
  const footer = (
    <ButtonRow>
      <Button
        label="Save CSV"
        variant="secondary"
        icon={Sheet}
        onPress={() => saveFile(createHistoryCsv(history))}
      />
      <Button
        label="Save to print"
        icon={Printer}
        onPress={() => saveFile(createHistoryHtml(history, formatter))}
      />
    </ButtonRow>
  );
  return (
    <Screen title="Service history" subtitle={vehicle.name} headerContent={headerContent} footer={footer}>
      <RecordList entries={entries} titleField="task" />
    </Screen>
  );
}
