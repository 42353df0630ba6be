import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useAppSelector } from '../store/hooks';
import { selectCurrentDate, selectHasAllTables, selectIsNightMode } from '../store/sessionSlice';
import { CommandFailureToast } from './CommandFailureToast';
import { CurrentDateUpdater } from './CurrentDateUpdater';
import { FEATURE_MODULES } from './modules/featureModules';
import { Navigator } from './Navigator';
import { RenderErrorState } from './RenderErrorState';
import { Shell } from './Shell';
import { StartupFrame } from './StartupFrame';

const BACKGROUND_TASKS = FEATURE_MODULES.map(
  ({ BackgroundTask }, index) => BackgroundTask && <BackgroundTask key={index} />,
);

function BackgroundTasks(): ReactNode {
  return useAppSelector(selectHasAllTables) && BACKGROUND_TASKS;
}

function AppErrorFallback(props: FallbackProps): ReactNode {
  return (
    <StartupFrame>
      <RenderErrorState {...props} />
    </StartupFrame>
  );
}

function StoreShell({ children }: { children: ReactNode }): ReactNode {
  const isNightMode = useAppSelector(selectIsNightMode);
  const currentDate = useAppSelector(selectCurrentDate);
  return (
    <Shell isNightMode={isNightMode} currentDate={currentDate}>
      {children}
    </Shell>
  );
}

export function RunningApp(): ReactNode {
  return (
    // The outer boundary catches errors in sheets, which render above the screens' own boundaries.
    <ErrorBoundary
      fallbackRender={(props) => (
        <StoreShell>
          <AppErrorFallback {...props} />
        </StoreShell>
      )}
    >
      <StoreShell>
        <Navigator />
        <CurrentDateUpdater />
        <CommandFailureToast />
        <BackgroundTasks />
      </StoreShell>
    </ErrorBoundary>
  );
}
