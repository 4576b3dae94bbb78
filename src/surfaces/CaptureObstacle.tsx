/** Asks what becomes of the draft that a quick capture found, or says why its camera can't open. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DraftQuestion } from '../create/DraftQuestion';
import { useServices } from '../navigation/servicesContext';
import { NoAccess } from '../ui/NoAccess';
import { Sheet } from '../ui/Sheet';
import type { QuickCapture } from './useQuickCapture';

export function CaptureObstacle({
  obstacle,
  open,
  dismiss,
}: QuickCapture): ReactElement | null {
  const { t } = useTranslation();
  const { camera } = useServices().platform;
  if (!obstacle) {
    return null;
  }
  if (obstacle.kind === 'draft') {
    return (
      <DraftQuestion
        visible
        onOpen={() => open(obstacle.way)}
        onClose={dismiss}
      />
    );
  }
  return (
    <Sheet visible title={t('photoStep.source.camera')} onClose={dismiss}>
      <NoAccess
        message={t(`photoStep.source.${obstacle.kind}`)}
        onOpenSettings={
          obstacle.kind === 'denied' ? camera.openSettings : undefined
        }
      />
    </Sheet>
  );
}
