import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatDate } from '@school-hr/core/rules/format';
import type { MomentInputProps } from '../../platform/types';
import { SPACE, TYPE } from '../../theme';
import Icon from '../common/Icon';
import Row from '../common/Row';
import Text from '../common/Text';

type Props = Pick<MomentInputProps, 'mode' | 'value'>;

export function showMoment({ mode, value }: Props): string {
  return value && mode === 'date' ? formatDate(value) : value;
}

/** How a date or time field looks while its picker is closed. */
export default function MomentFace({ mode, value }: Props): ReactElement {
  return (
    <Row gap="sm" style={styles.face} aria-hidden>
      <Icon name={mode === 'date' ? 'calendar-outline' : 'time-outline'} tone="quiet" size={18} />
      <Text tone={value ? undefined : 'quiet'} style={styles.text} grow>
        {showMoment({ mode, value }) || 'Choose'}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  face: { minHeight: 46, paddingLeft: SPACE.md },
  text: { fontSize: TYPE.cardTitle.fontSize },
});
