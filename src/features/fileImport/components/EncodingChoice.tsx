import { useMemo, type ReactNode } from 'react';
import { RowCard } from '../../../ui/Card';
import { ListRow } from '../../../ui/ListRow';
import { Notice } from '../../../ui/Notice';
import { ScrollArea } from '../../../ui/ScrollArea';
import { ImportError } from '../importError';
import { listEncodingOptions } from '../read/encodings';

interface EncodingChoiceProps {
  bytes: Uint8Array;
  onSelect: (encoding: string) => void;
}

export function EncodingChoice({ bytes, onSelect }: EncodingChoiceProps): ReactNode {
  const options = useMemo(() => listEncodingOptions(bytes), [bytes]);
  return (
    <ScrollArea>
      <Notice tone="warning" {...new ImportError('garbledText').userText} />
      <RowCard>
        {options.map(({ name, label, sample }) => (
          <ListRow key={name} title={label} detail={sample} onPress={() => onSelect(name)} />
        ))}
      </RowCard>
    </ScrollArea>
  );
}
