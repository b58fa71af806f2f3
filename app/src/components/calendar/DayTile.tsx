import type { ComponentProps, ReactElement } from 'react';
import type { Share } from '@school-hr/core/rules/calendar';
import { RADIUS, SPACE, themed } from '../../theme';
import Tappable from '../common/Tappable';
import Text from '../common/Text';

interface Props extends ComponentProps<typeof Tappable> {
  title: string;
  caption: string;
  share: Share;
}

const INKS = { 1: 'onFill', 0.5: 'blue', 0: 'quiet' } as const;

/** One of a row of days, as blue as it is worked. */
export default function DayTile({ title, caption, share, ...tappable }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Tappable
      {...tappable}
      style={[styles.tile, share === 1 && styles.full, share === 0.5 && styles.half]}
    >
      <Text kind="label" tone={INKS[share]} maxFontSizeMultiplier={1.3}>
        {title}
      </Text>
      <Text kind="caption" tone={INKS[share]} maxFontSizeMultiplier={1.3}>
        {caption}
      </Text>
    </Tappable>
  );
}

const useStyles = themed(palette => ({
  tile: {
    flex: 1,
    minWidth: 0,
    alignItems: 'center',
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.field,
    backgroundColor: palette.field,
  },
  full: { backgroundColor: palette.blue.fill },
  half: { backgroundColor: palette.blue.tint },
}));
