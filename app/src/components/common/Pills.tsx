import { useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { formatCount } from '@school-hr/core/rules/format';
import { RADIUS, SPACE, themed, useIsWide } from '../../theme';
import Icon, { type IconName } from './Icon';
import Tappable from './Tappable';
import Text from './Text';

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  count?: number;
}

interface Props<Value> {
  /** What is being chosen, for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: NoInfer<Value> | undefined;
  onChange(value: Value): void;
  /** Filters scroll, or wrap on a wide screen; choices in a form wrap, or share the width equally. */
  layout?: 'scroll' | 'wrap' | 'equal';
}

const ROOM_BEFORE_CHOSEN = 140;

export default function Pills<const Value>({
  label,
  options,
  value,
  onChange,
  layout: asked = 'scroll',
}: Props<Value>): ReactElement {
  const styles = useStyles();
  // A mouse cannot swipe.
  const layout = useIsWide() && asked === 'scroll' ? 'wrap' : asked;
  const strip = useRef<ScrollView>(null);
  const group = useRef<View>(null);
  const chosen = useRef<View>(null);
  const position = options.findIndex(option => option.value === value);
  const hasCounts = options.some(option => option.count !== undefined);
  useEffect(() => {
    if (strip.current && group.current) {
      chosen.current?.measureLayout(group.current, left =>
        strip.current?.scrollTo({ x: Math.max(0, left - ROOM_BEFORE_CHOSEN), animated: false }),
      );
    }
  }, [position, hasCounts]);

  const pills = (
    <View
      ref={group}
      role="radiogroup"
      aria-label={label}
      style={[styles.group, layout === 'wrap' && styles.wrap]}
    >
      {options.map(option => {
        const isChosen = option.value === value;
        const ink = isChosen ? 'onFill' : 'quiet';
        return (
          <Tappable
            key={String(option.value)}
            ref={isChosen ? chosen : undefined}
            role="radio"
            aria-checked={isChosen}
            style={[
              styles.target,
              layout === 'wrap' && styles.fitted,
              layout === 'equal' && styles.equal,
            ]}
            onPress={() => onChange(option.value)}
          >
            <View
              style={[styles.pill, layout === 'equal' && styles.tight, isChosen && styles.chosen]}
            >
              {option.icon && <Icon name={option.icon} tone={ink} size={15} />}
              <Text kind="label" tone={ink} align="center">
                {option.label}
              </Text>
              {option.count !== undefined && (
                <Text kind="badge" tone={ink}>
                  {formatCount(option.count)}
                </Text>
              )}
            </View>
          </Tappable>
        );
      })}
    </View>
  );
  return layout === 'scroll' ? (
    <ScrollView
      ref={strip}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
    >
      {pills}
    </ScrollView>
  ) : (
    pills
  );
}

const useStyles = themed(palette => ({
  strip: { flexGrow: 0, maxWidth: '100%' },
  group: { flexDirection: 'row', columnGap: SPACE.sm },
  wrap: { flexWrap: 'wrap', maxWidth: '100%' },
  target: { borderRadius: RADIUS.round },
  fitted: { maxWidth: '100%' },
  equal: { flex: 1 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderRadius: RADIUS.round,
    backgroundColor: palette.field,
  },
  tight: { paddingHorizontal: SPACE.xs },
  chosen: { backgroundColor: palette.blue.fill },
}));
