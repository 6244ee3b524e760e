import type { PushGateway } from '@/lib/services';

/** Lindero uses no push vendor, so nothing is ever delivered. Notifications arrive by sync. */
export const pushGateway: PushGateway = {
  register: () => Promise.resolve(),
  onMessage: () => () => undefined,
};
