import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import type { ReactNode } from 'react';
import { roundToDecimals } from '../../../lib/numbers';
import { RowCard } from '../../../ui/Card';
import { ListRow } from '../../../ui/ListRow';
import { Notice } from '../../../ui/Notice';
import { ScrollArea } from '../../../ui/ScrollArea';
import { useFormatter } from '../../../ui/useFormatter';
import type { ConventionQuestion } from '../convert/inferConventions';
import type { Conventions } from '../importFormat';
import { ANSWER_LABELS, QUESTION_TITLES } from '../reviewMessages';

interface QuestionChoiceProps {
  question: ConventionQuestion;
  onAnswer: (answer: Partial<Conventions>) => void;
}

/** `38.5, -9` becomes `38.5° N, 9° W`. */
function addHemispheres(coordinates: string): string {
  const [lat = 0, lon = 0] = coordinates.split(',').map((degrees) => roundToDecimals(Number(degrees), 5));
  return `${Math.abs(lat)}°\u00a0${lat < 0 ? 'S' : 'N'}, ${Math.abs(lon)}°\u00a0${lon < 0 ? 'W' : 'E'}`;
}

export function QuestionChoice({ question, onAnswer }: QuestionChoiceProps): ReactNode {
  const { formatFullDate, formatInput } = useFormatter();
  const { name, rowNumber, text, options } = question;
  const formatReading = {
    coordinateOrder: addHemispheres,
    dateOrder: formatFullDate,
    decimalMark: (reading: string) => formatInput(Number(reading)),
  }[name];

  return (
    <ScrollArea>
      <Notice
        tone="warning"
        icon={CircleQuestionMark}
        title={QUESTION_TITLES[name]}
        message={`Row ${rowNumber} has “${text}”, which reads two ways. Your answer applies to the whole file.`}
      />
      <RowCard>
        {options.map(({ value, reading }) => (
          <ListRow
            key={value}
            title={ANSWER_LABELS[value]}
            detail={formatReading(reading)}
            onPress={() => onAnswer({ [name]: value })}
          />
        ))}
      </RowCard>
    </ScrollArea>
  );
}
