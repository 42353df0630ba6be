import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import type { RouteProps } from '../../../navigation/routes';
import { Button } from '../../../ui/Button';
import { RowCard } from '../../../ui/Card';
import { ListRow } from '../../../ui/ListRow';
import { Screen } from '../../../ui/Screen';
import { ScrollArea } from '../../../ui/ScrollArea';
import { Section } from '../../../ui/SectionHeader';
import { useFormatter } from '../../../ui/useFormatter';
import { CHECKLIST_TEMPLATES, type ChecklistTemplate } from '../checklistTemplates';
import { BlankChecklistSheet } from '../components/BlankChecklistSheet';
import { TemplateSheet } from '../components/TemplateSheet';

export function ChecklistNewScreen({ navigation }: RouteProps<'ChecklistNew'>): ReactNode {
  const { formatCount } = useFormatter();
  const [sheet, setSheet] = useState<{ template?: ChecklistTemplate }>();
  const closeSheet = (): void => setSheet(undefined);

  function openChecklist(checklistId: string): void {
    closeSheet();
    navigation.popTo('Checklist', { checklistId });
  }

  return (
    <Screen
      title="Lists and templates"
      footer={<Button label="New blank list" icon={Plus} onPress={() => setSheet({})} />}
    >
      <ScrollArea>
        <Section title="Templates">
          <RowCard>
            {CHECKLIST_TEMPLATES.map((template) => (
              <ListRow
                key={template.title}
                icon={ListChecks}
                title={template.title}
                detail={formatCount(template.labels.length, 'step')}
                onPress={() => setSheet({ template })}
              />
            ))}
          </RowCard>
        </Section>
      </ScrollArea>
      {sheet?.template && (
        <TemplateSheet template={sheet.template} onSaved={openChecklist} onClose={closeSheet} />
      )}
      {sheet && !sheet.template && <BlankChecklistSheet onSaved={openChecklist} onClose={closeSheet} />}
    </Screen>
  );
}
