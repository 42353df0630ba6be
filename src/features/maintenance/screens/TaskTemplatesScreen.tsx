import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useRef, useState, type ReactNode } from 'react';
import { normalizeText } from '../../../lib/text';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { Button, ButtonRow } from '../../../ui/Button';
import { RowCard } from '../../../ui/Card';
import { CheckboxRow } from '../../../ui/CheckboxRow';
import { ChoiceField } from '../../../ui/fields/ChoiceField';
import { Icon } from '../../../ui/Icon';
import { ListRow } from '../../../ui/ListRow';
import { Notice } from '../../../ui/Notice';
import { useToast } from '../../../ui/overlays/ToastProvider';
import { Screen } from '../../../ui/Screen';
import { ScrollArea } from '../../../ui/ScrollArea';
import { Text } from '../../../ui/Text';
import { useFormatter } from '../../../ui/useFormatter';
import { selectDistanceUnit } from '../../settings/settingsSelectors';
import { selectActiveVehicles } from '../../vehicles/vehiclesSelectors';
import { addTasks } from '../maintenanceCommands';
import type { TaskValues } from '../task';
import { selectTasks } from '../taskSelectors';
import { listTemplateTasks } from '../taskTemplates';
import { describeInterval } from '../taskText';

export function TaskTemplatesScreen({ initialVehicleId }: { initialVehicleId?: string }): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const formatter = useFormatter();
  const showToast = useToast();
  const distanceUnit = useAppSelector(selectDistanceUnit);
  const vehicles = useAppSelector(selectActiveVehicles);
  const tasks = useAppSelector(selectTasks);
  const [vehicleId, setVehicleId] = useState(initialVehicleId);
  const [checkedNames, setCheckedNames] = useState<string[]>([]);
  const isSubmittedRef = useRef(false);

  const vehicle = vehicles.find(({ id }) => id === vehicleId) ?? vehicles[0] ?? null;
  const templates = listTemplateTasks(vehicle, distanceUnit);
  const existingNames = new Set(
    tasks.filter((task) => task.vehicleId === (vehicle?.id ?? null)).map(({ name }) => normalizeText(name)),
  );
  const availableTemplates = templates.filter(({ name }) => !existingNames.has(normalizeText(name)));
  const checkedTemplates = availableTemplates.filter(({ name }) => checkedNames.includes(name));
  const countText = formatter.formatCount(checkedTemplates.length, 'task');

  function selectVehicle(id: string): void {
    setVehicleId(id);
    setCheckedNames([]);
  }

  async function addCheckedTasks(): Promise<void> {
    if (isSubmittedRef.current) return;
    isSubmittedRef.current = true;
    const { isCommitted } = await dispatch(addTasks(checkedTemplates.map((values) => ({ values }))));
    isSubmittedRef.current = isCommitted;
    if (!isCommitted) return;
    showToast({ message: `Added ${countText}` });
    navigation.goBack();
  }

  function renderTemplate(template: TaskValues): ReactNode {
    const { name } = template;
    if (!availableTemplates.includes(template)) {
      const icon = <Icon icon={CircleCheck} size={30} color="textMuted" />;
      return <ListRow key={name} leading={icon} title={name} detail="Already added" />;
    }
    return (
      <CheckboxRow
        key={name}
        title={name}
        detail={describeInterval(template, distanceUnit, formatter)}
        isChecked={checkedNames.includes(name)}
        onChange={(isChecked) =>
          setCheckedNames((names) => (isChecked ? [...names, name] : names.filter((other) => other !== name)))
        }
      />
    );
  }

  const footer = (
    <ButtonRow>
      {checkedTemplates.length < availableTemplates.length && (
        <Button
          label="Select all"
          variant="secondary"
          onPress={() => setCheckedNames(availableTemplates.map(({ name }) => name))}
        />
      )}
      <Button
        label={checkedTemplates.length === 0 ? 'Add tasks' : `Add ${countText}`}
        isDisabled={checkedTemplates.length === 0}
        onPress={addCheckedTasks}
      />
    </ButtonRow>
  );
  return (
    <Screen title="Templates" footer={footer}>
      <ScrollArea>
        {vehicle ? (
          <ChoiceField
            label="Vehicle"
            options={vehicles.map(({ id, name }) => ({ value: id, label: name }))}
            value={vehicle.id}
            onChange={selectVehicle}
          />
        ) : (
          <Notice message="These suit any rig. Add a vehicle to get engine, brake and generator tasks too.">
            <Button
              label="Add vehicle"
              variant="secondary"
              onPress={() => navigation.navigate('VehicleEdit')}
            />
          </Notice>
        )}
        <Text variant="detail" color="textMuted">
          These intervals are typical. Your owner’s manual comes first, and you can edit each task.
        </Text>
        <RowCard>{templates.map(renderTemplate)}</RowCard>
      </ScrollArea>
    </Screen>
  );
}
