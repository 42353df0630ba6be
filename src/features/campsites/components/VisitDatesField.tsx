import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useAppSelector } from '../../../store/hooks';
import { Chip, ChipGroup } from '../../../ui/Chip';
import { Field } from '../../../ui/fields/Field';
import { useFormatter } from '../../../ui/useFormatter';
import type { Campsite } from '../campsite';
import { selectCampsiteVisits } from '../campsitesSelectors';
import type { Visit } from '../visit';
import { VisitSheet } from './VisitSheet';

/** The detail screen lists all visits. */
const MAX_DATE_COUNT = 11;

export function VisitDatesField({ campsite }: { campsite: Campsite }): ReactNode {
  const { formatFullDate } = useFormatter();
  const visits = useAppSelector((state) => selectCampsiteVisits(state, campsite.id));
  const [sheet, setSheet] = useState<{ visit?: Visit }>();
  return (
    <Field
      label="Visit dates"
      hint={visits.length > MAX_DATE_COUNT ? 'Earlier stays are on the site’s page.' : undefined}
    >
      <ChipGroup>
        {visits.slice(0, MAX_DATE_COUNT).map((visit) => (
          <Chip key={visit.id} label={formatFullDate(visit.date)} onPress={() => setSheet({ visit })} />
        ))}
        <Chip icon={Plus} label="Add stay" onPress={() => setSheet({})} />
      </ChipGroup>
      {sheet && <VisitSheet campsite={campsite} visit={sheet.visit} onClose={() => setSheet(undefined)} />}
    </Field>
  );
}
