import { useState, type ReactElement } from 'react';
import type { PayslipLine } from '@school-hr/core/contract/payroll';
import { NET_SIGN } from '@school-hr/core/rules/payroll/lines';
import { sectionsOf } from '@school-hr/core/rules/payslipSections';
import { useMoney } from '../../store/profile';
import { RADIUS, SPACE, themed } from '../../theme';
import Icon from '../common/Icon';
import IconDisc from '../common/IconDisc';
import Row from '../common/Row';
import Section from '../common/Section';
import Tappable from '../common/Tappable';
import Text from '../common/Text';

const LOOKS = {
  1: { sign: '+', tone: 'emerald', icon: 'arrow-down' },
  [-1]: { sign: '−', tone: 'red', icon: 'arrow-up' },
  0: { sign: '', tone: 'grey', icon: 'business-outline' },
} as const;

function PayLine({ line }: { line: PayslipLine }): ReactElement {
  const styles = useStyles();
  const money = useMoney();
  const [isOpen, setOpen] = useState(false);
  const { sign, tone, icon } = LOOKS[NET_SIGN[line.kind]];
  return (
    <Tappable aria-expanded={isOpen} style={styles.line} onPress={() => setOpen(!isOpen)}>
      <Row gap="sm">
        <IconDisc icon={icon} tone={tone} size={32} />
        <Text kind="row" grow>
          {line.label}
        </Text>
        <Text kind="row" tone={tone}>
          {sign + money(line.amount)}
        </Text>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} tone="quiet" size={16} />
      </Row>
      {isOpen && <Text style={styles.working}>{line.working}</Text>}
    </Tappable>
  );
}

/** A month's earnings and deductions. A tap on a line shows how it was worked out. */
export default function PayLines({ lines }: { lines: readonly PayslipLine[] }): ReactElement {
  return (
    <>
      {sectionsOf(lines).map(section => (
        <Section key={section.title} title={section.title}>
          {section.lines.map((line, index) => (
            <PayLine key={`${index} ${line.label}`} line={line} />
          ))}
        </Section>
      ))}
    </>
  );
}

const useStyles = themed(palette => ({
  line: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: 10,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: RADIUS.row,
    backgroundColor: palette.card,
  },
  working: { padding: SPACE.md, borderRadius: RADIUS.field, backgroundColor: palette.field },
}));
