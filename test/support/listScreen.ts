import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { fixtures } from './testBackend';

const ROW_HEIGHT = 100;
const VIEWPORT = { width: 400, height: 900 };

/** Creates one appraisal per item of `rows`. The returned ids are newest first, as in the list. */
export async function createAssignments(rows: object[]) {
  const owner = {
    appraiser: await fixtures.createUser('appraiser'),
    bank: await fixtures.createBank(),
  };
  return { ...owner, ids: (await fixtures.createAppraisals(owner, rows)).reverse() };
}

/** FlashList mounts only the cards near the viewport, so the loaded rows are read from its data. */
export function listLoadedIds(): string[] {
  const { data } = screen.UNSAFE_getByProps({ testID: 'appraisal-list' }).props;
  return data.map((item: { id: string }) => item.id);
}

export function waitForLoadedIds(expectedIds: string[]) {
  return waitFor(() => expect(listLoadedIds()).toEqual(expectedIds));
}

export function scrollToEnd() {
  const contentHeight = listLoadedIds().length * ROW_HEIGHT;
  fireEvent.scroll(screen.getByTestId('appraisal-list'), {
    nativeEvent: {
      contentOffset: { x: 0, y: contentHeight - VIEWPORT.height },
      contentSize: { ...VIEWPORT, height: contentHeight },
      layoutMeasurement: VIEWPORT,
    },
  });
}

export async function typeSearch(text: string) {
  fireEvent.changeText(await screen.findByLabelText('Search appraisals'), text);
}
