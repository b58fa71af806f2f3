import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '@school-hr/core/rules/format';
import type { Tone } from '../../theme';
import Tappable from './Tappable';
import Text from './Text';

interface Props {
  value: number | string;
  label: string;
  tone?: Tone;
  onPress?(): void;
}

/** A large number over its caption. Several share a `Row` equally. */
export default function Figure({ value, label, tone, onPress }: Props): ReactElement {
  const shown = typeof value === 'number' ? formatCount(value) : value;
  const content = (
    <>
      <Text kind="figure" tone={tone} align="center" maxFontSizeMultiplier={1.15}>
        {shown}
      </Text>
      <Text kind="caption" tone="quiet" align="center">
        {label}
      </Text>
    </>
  );
  return onPress ? (
    <Tappable aria-label={`${shown} ${label}`} style={styles.figure} onPress={onPress}>
      {content}
    </Tappable>
  ) : (
    <View style={styles.figure}>{content}</View>
  );
}

const styles = StyleSheet.create({ figure: { flex: 1, alignSelf: 'flex-start' } });
