import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { toLocalDateTime } from '../../../lib/localDate';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectCurrentDate } from '../../../store/sessionSlice';
import { useDependencies } from '../../../store/useDependencies';
import { Button } from '../../../ui/Button';
import { RowCard } from '../../../ui/Card';
import { EmptyState } from '../../../ui/EmptyState';
import { ListRow } from '../../../ui/ListRow';
import { Notice } from '../../../ui/Notice';
import { Screen } from '../../../ui/Screen';
import { ScrollArea } from '../../../ui/ScrollArea';
import { Section } from '../../../ui/SectionHeader';
import { ToggleRow } from '../../../ui/ToggleRow';
import { useFormatter } from '../../../ui/useFormatter';
import { AlarmClockIllustration } from '../components/AlarmClockIllustration';
import { EmptyCard } from '../components/EmptyCard';
import { setRemindersEnabled } from '../maintenanceCommands';
import { planReminders, REMINDER_HOUR, type ReminderInputs } from '../reminders';
import { selectReminderInputs } from '../reminderSelectors';
import { useNotificationPermission } from '../useNotificationPermission';

const PREVIEW_COUNT = 5;

function UpcomingReminders({ inputs }: { inputs: ReminderInputs }): ReactNode {
  const { clock } = useDependencies();
  const formatter = useFormatter();
  const reminders = planReminders(inputs, clock.getNow(), formatter).slice(0, PREVIEW_COUNT);
  return (
    <Section title="Coming up">
      {reminders.length === 0 ? (
        <EmptyCard message="Nothing to remind you of yet. Reminders appear here for tasks with a due date ahead." />
      ) : (
        <RowCard>
          {reminders.map(({ id, timestamp, body }) => (
            <ListRow key={id} title={formatter.formatDateTime(timestamp)} detail={body} />
          ))}
        </RowCard>
      )}
    </Section>
  );
}

export function RemindersScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const { notifications, system } = useDependencies();
  const { formatTime } = useFormatter();
  const currentDate = useAppSelector(selectCurrentDate);
  const inputs = useAppSelector(selectReminderInputs);
  const hasPermission = useNotificationPermission();

  async function toggleReminders(isEnabled: boolean): Promise<void> {
    // The opt-in is stored after a refusal too, so that reminders start once the system settings allow them.
    if (isEnabled) await notifications.requestPermission().catch(() => false);
    await dispatch(setRemindersEnabled(isEnabled));
  }

  return (
    <Screen title="Reminders">
      <ScrollArea>
        <RowCard>
          <ToggleRow
            icon={Bell}
            title="Remind me"
            detail={`At ${formatTime(toLocalDateTime(currentDate, REMINDER_HOUR))}, once a day at most`}
            isChecked={inputs !== null}
            onChange={toggleReminders}
          />
        </RowCard>
        {hasPermission === false && (
          <Notice
            tone="warning"
            icon={BellOff}
            title="Notifications are blocked"
            message="No reminder can arrive until you allow notifications for this app. The Maintenance tab still shows what is due."
          >
            <Button label="Open settings" variant="secondary" onPress={system.openAppSettings} />
          </Notice>
        )}
        {inputs === null && (
          <EmptyState
            illustration={<AlarmClockIllustration />}
            title="Hear about it in time"
            message="Get a notification when a task becomes Due Soon, and again on the day it is due. It needs no connection."
          />
        )}
        {inputs && hasPermission && <UpcomingReminders inputs={inputs} />}
      </ScrollArea>
    </Screen>
  );
}
