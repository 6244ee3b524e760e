import type { ReactNode } from 'react';
import { Text } from 'react-native';

import { createThemedStyles } from '@/hooks/createThemedStyles';
import type { TextRange } from '@domain/search/highlight';

/** Inline content for an AppText. `ranges` are in order and do not overlap. */
export function HighlightedText({
  text,
  ranges,
}: {
  text: string;
  ranges: TextRange[];
}): ReactNode {
  const styles = useStyles();
  return (
    <>
      {ranges.flatMap(({ startIndex, endIndex }, index) => [
        text.slice(ranges[index - 1]?.endIndex ?? 0, startIndex),
        <Text key={startIndex} style={styles.match}>
          {text.slice(startIndex, endIndex)}
        </Text>,
      ])}
      {text.slice(ranges.at(-1)?.endIndex ?? 0)}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  match: { color: colors.primaryText, backgroundColor: colors.searchMatchBackground },
}));
