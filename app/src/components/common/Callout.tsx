import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACE, usePalette, type Tone } from '../../theme';
import Icon, { type IconName } from './Icon';
import Row from './Row';
import Stack from './Stack';
import Text from './Text';

interface Props {
  title?: string;
  text?: string;
  tone?: Tone;
  icon?: IconName;
}

/** A tinted note, with any buttons as children. Red and amber ones are announced. */
export default function Callout({
  title,
  text,
  tone = 'blue',
  icon,
  children,
}: PropsWithChildren<Props>): ReactElement {
  const isWarning = tone === 'red' || tone === 'amber';
  return (
    <Stack
      role={isWarning ? 'alert' : undefined}
      style={[styles.callout, { backgroundColor: usePalette()[tone].tint }]}
    >
      <Row gap="sm" align="flex-start">
        <Icon name={icon ?? (isWarning ? 'alert-circle' : 'information-circle')} tone={tone} />
        <Stack gap="xs" grow>
          {title ? (
            <Text kind="row" tone={tone}>
              {title}
            </Text>
          ) : null}
          {text ? <Text>{text}</Text> : null}
        </Stack>
      </Row>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({ callout: { padding: SPACE.md, borderRadius: RADIUS.row } });
