import { UnreadableDataSheet } from '@/src/components/app/UnreadableDataSheet';
import { useAppLifecycle } from '@/src/components/app/useAppLifecycle';
import { useRootBackground } from '@/src/components/app/useRootBackground';
import { ToastProvider } from '@/src/components/ui/ToastProvider';
import { TouchBlocker } from '@/src/components/ui/TouchBlocker';
import { useAppSelector } from '@/src/hooks/useStore';
import { AppNavigation } from '@/src/navigation/AppNavigation';
import { selectSettings } from '@/src/store/selectors';
import { TrackContext } from '@/src/theme/useColors';

export function AppShell() {
  const activeTrackId = useAppSelector((state) => selectSettings(state).activeTrackId);
  useAppLifecycle();
  useRootBackground();

  return (
    <TrackContext value={activeTrackId}>
      <ToastProvider>
        <TouchBlocker>
          <AppNavigation />
          <UnreadableDataSheet />
        </TouchBlocker>
      </ToastProvider>
    </TrackContext>
  );
}
