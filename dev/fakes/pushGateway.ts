import type { PushGateway } from '@/lib/services';

import { subscribeToPreviewEvent } from '../controls/previewEvents';

export const pushGateway: PushGateway = {
  register: () => Promise.resolve(),
  onMessage: (handler) =>
    subscribeToPreviewEvent('pushMessage', () =>
      handler({
        title: 'Mensaje de prueba',
        body: 'Tienes novedades en Lindero.',
        appraisalId: null,
      }),
    ),
};
