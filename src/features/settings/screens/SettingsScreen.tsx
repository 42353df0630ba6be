import Bell from 'lucide-react-native/icons/bell';
import Caravan from 'lucide-react-native/icons/caravan';
import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import MapPin from 'lucide-react-native/icons/map-pin';
import Moon from 'lucide-react-native/icons/moon';
import Package from 'lucide-react-native/icons/package';
import Ruler from 'lucide-react-native/icons/ruler';
import { useState, type ReactNode } from 'react';
import { DISTANCE_UNITS, type DistanceUnit } from '../../../lib/distance';
import { createNumberFieldSchema } from '../../../lib/formSchemas';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { useDependencies } from '../../../store/useDependencies';
import { RowCard } from '../../../ui/Card';
import { TextEntrySheet } from '../../../ui/forms/TextEntrySheet';
import { ListRow } from '../../../ui/ListRow';
import { OptionSheet } from '../../../ui/overlays/OptionSheet';
import { Screen } from '../../../ui/Screen';
import { ScrollArea } from '../../../ui/ScrollArea';
import { Section } from '../../../ui/SectionHeader';
import { ToggleRow } from '../../../ui/ToggleRow';
import { useFormatter } from '../../../ui/useFormatter';
import { settingsSchema } from '../settings';
import { updateSettings } from '../settingsCommands';
import { selectSettings } from '../settingsSelectors';

const UNIT_TEXTS: Record<DistanceUnit, { label: string; detail: string }> = {
  mi: { label: 'Miles', detail: 'With feet and inches' },
  km: { label: 'Kilometers', detail: 'With meters and centimeters' },
};
const UNIT_OPTIONS = DISTANCE_UNITS.map((value) => ({ value, ...UNIT_TEXTS[value] }));

function PreferenceRows(): ReactNode {
  const dispatch = useAppDispatch();
  const { locale } = useDependencies();
  const { formatCount, formatInput } = useFormatter();
  const { distanceUnit, dueSoonDays, nightModeDefault } = useAppSelector(selectSettings);
  const [openSheet, setOpenSheet] = useState<'distanceUnit' | 'dueSoonDays'>();
  const closeSheet = (): void => setOpenSheet(undefined);

  return (
    <>
      <RowCard>
        <ListRow
          icon={Ruler}
          title="Distance unit"
          detail={UNIT_TEXTS[distanceUnit].label}
          onPress={() => setOpenSheet('distanceUnit')}
        />
        <ListRow
          icon={Clock}
          title="Due Soon window"
          detail={`${formatCount(dueSoonDays, 'day')} before a task is due`}
          onPress={() => setOpenSheet('dueSoonDays')}
        />
        <ToggleRow
          icon={Moon}
          title="Start in night mode"
          detail="Opens red on black"
          isChecked={nightModeDefault}
          onChange={(isChecked) => dispatch(updateSettings({ nightModeDefault: isChecked }))}
        />
      </RowCard>
      {openSheet === 'distanceUnit' && (
        <OptionSheet
          title="Distance unit"
          options={UNIT_OPTIONS}
          selectedValue={distanceUnit}
          onSelect={(unit) => dispatch(updateSettings({ distanceUnit: unit }))}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'dueSoonDays' && (
        <TextEntrySheet
          title="Due Soon window"
          label="Days before a task is due"
          inputMode="numeric"
          suffix="days"
          initialText={formatInput(dueSoonDays)}
          schema={createNumberFieldSchema(settingsSchema.shape.dueSoonDays, locale.decimalSeparator)}
          onSubmit={async (dayCount) =>
            (await dispatch(updateSettings({ dueSoonDays: dayCount }))).isCommitted
          }
          onClose={closeSheet}
        />
      )}
    </>
  );
}

export function SettingsScreen({ backupSection }: { backupSection: ReactNode }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Screen title="Settings">
      <ScrollArea>
        <Section title="Preferences">
          <PreferenceRows />
        </Section>
        {backupSection}
        <Section title="Rig">
          <RowCard>
            <ListRow
              icon={Caravan}
              title="My rig"
              detail="Vehicles, meters and dimensions"
              onPress={() => navigation.navigate('Vehicles')}
            />
            <ListRow
              icon={Bell}
              title="Service reminders"
              detail="A notification when a task comes due"
              onPress={() => navigation.navigate('Reminders')}
            />
          </RowCard>
        </Section>
        <Section title="Files from other apps">
          <RowCard>
            <ListRow
              icon={MapPin}
              title="Import or export sites"
              detail="GPX, KML, KMZ and CSV"
              onPress={() => navigation.navigate('FileImport', { kind: 'campsites' })}
            />
            <ListRow
              icon={Package}
              title="Import or export items"
              detail="CSV spreadsheets"
              onPress={() => navigation.navigate('FileImport', { kind: 'items' })}
            />
          </RowCard>
        </Section>
        <RowCard>
          <ListRow
            icon={Info}
            title="About"
            detail="Version, credits and licenses"
            onPress={() => navigation.navigate('About')}
          />
        </RowCard>
      </ScrollArea>
    </Screen>
  );
}
