import { registerRootComponent } from 'expo';

import { AppRoot } from '../AppRoot';
import { ControlsOverlay } from './controls/ControlsOverlay';
import { PhoneFrame } from './controls/PhoneFrame';
import { createPreviewServices } from './fakes/createPreviewServices';

const MIN_FRAMED_WINDOW_WIDTH = 760;

const isInsideFrame = window.self !== window.top;

if (!isInsideFrame && window.innerWidth >= MIN_FRAMED_WINDOW_WIDTH) {
  registerRootComponent(PhoneFrame);
} else {
  void createPreviewServices().then((services) =>
    registerRootComponent(() => (
      <>
        <AppRoot services={services} />
        {!isInsideFrame && <ControlsOverlay />}
      </>
    )),
  );
}
