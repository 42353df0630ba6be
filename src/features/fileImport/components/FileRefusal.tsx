import type { ReactNode } from 'react';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { WarningIllustration } from '../../../ui/illustrations/WarningIllustration';
import { ScrollArea } from '../../../ui/ScrollArea';
import { useAnnouncement } from '../../../ui/useAnnouncement';
import { ImportError } from '../importError';
import { ReviewFrame } from './ReviewFrame';

interface FileRefusalProps {
  fileName: string;
  error: Error;
  onChooseFile: () => void;
}

export function FileRefusal({ fileName, error, onChooseFile }: FileRefusalProps): ReactNode {
  const { title, message } = (error instanceof ImportError ? error : new ImportError('unreadable')).userText;
  useAnnouncement(`${title}. ${message}`);
  return (
    <ReviewFrame fileName={fileName} footer={<Button label="Choose another file" onPress={onChooseFile} />}>
      <ScrollArea>
        <EmptyState illustration={<WarningIllustration />} title={title} message={message} />
      </ScrollArea>
    </ReviewFrame>
  );
}
