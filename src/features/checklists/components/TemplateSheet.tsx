import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { Sheet } from '../../../ui/overlays/Sheet';
import { useToast } from '../../../ui/overlays/ToastProvider';
import { Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme';
import { useExclusiveTask } from '../../../ui/useExclusiveTask';
import { useFormatter } from '../../../ui/useFormatter';
import { DEPARTURE_CHECKLIST_ID } from '../checklist';
import { addChecklist, addChecklistItems } from '../checklistEditCommands';
import { selectChecklists } from '../checklistSelectors';
import type { ChecklistTemplate } from '../checklistTemplates';

interface TemplateSheetProps {
  template: ChecklistTemplate;
  onSaved: (checklistId: string) => void;
  onClose: () => void;
}

export function TemplateSheet({ template, onSaved, onClose }: TemplateSheetProps): ReactNode {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { formatCount } = useFormatter();
  const { hasLargeText } = useTheme();
  const { isRunning, runTask } = useExclusiveTask();
  const { checklistName, labels } = template;
  const existingChecklistId = useAppSelector((state) =>
    checklistName === undefined
      ? DEPARTURE_CHECKLIST_ID
      : selectChecklists(state).find(({ name }) => name === checklistName)?.id,
  );

  async function applyTemplate(): Promise<void> {
    if (existingChecklistId === undefined) {
      const outcome = await dispatch(addChecklist({ name: checklistName ?? template.title, labels }));
      if (outcome.isCommitted) onSaved(outcome.result);
    } else {
      const outcome = await dispatch(addChecklistItems({ checklistId: existingChecklistId, labels }));
      if (outcome.isCommitted) {
        showToast({
          message:
            outcome.result === 0
              ? 'The list has all of these steps already'
              : `Added ${formatCount(outcome.result, 'step')}`,
        });
        onSaved(existingChecklistId);
      }
    }
  }

  const buttonLabel =
    existingChecklistId === undefined ? 'Add list' : `Add to ${checklistName ?? 'Departure'}`;
  return (
    <Sheet
      title={template.title}
      subtitle="Typical steps. Your rig’s manual comes first."
      onClose={onClose}
      footer={<Button label={buttonLabel} isDisabled={isRunning} onPress={() => runTask(applyTemplate)} />}
    >
      <Card>
        {labels.map((label, index) => (
          <View key={label} accessible style={styles.step}>
            <Text color="textMuted" style={[styles.stepNumber, hasLargeText && styles.largeStepNumber]}>
              {index + 1}
            </Text>
            <Text style={styles.stepLabel}>{label}</Text>
          </View>
        ))}
      </Card>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: 12 },
  stepNumber: { minWidth: 22, textAlign: 'right' },
  largeStepNumber: { minWidth: 36 },
  stepLabel: { flex: 1 },
});
