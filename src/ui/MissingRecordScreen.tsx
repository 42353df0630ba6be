import type { ReactNode } from 'react';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { SignpostIllustration } from './illustrations/SignpostIllustration';
import { Screen } from './Screen';
import { ScrollArea } from './ScrollArea';

/** Replaces a screen whose record was deleted in another tab or by a restore. */
export function MissingRecordScreen({ recordName }: { recordName: string }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Screen title="Deleted">
      <ScrollArea>
        <EmptyState
          illustration={<SignpostIllustration />}
          title={`This ${recordName} is gone`}
          message="It was deleted, or replaced by a backup."
        >
          <Button label="Go back" onPress={navigation.goBack} />
        </EmptyState>
      </ScrollArea>
    </Screen>
  );
}
