import type { PropsWithChildren, ReactElement } from 'react';
import type { EmployeePay } from '@school-hr/core/contract/paySetup';
import Button from '../common/Button';
import Section from '../common/Section';

export interface OfPay {
  pay: EmployeePay;
}

export interface PaySheetProps extends OfPay {
  onClose(): void;
}

interface Props extends OfPay {
  title: string;
  action: string;
  onAction(): void;
}

/** One part of an employee's pay, with its button for those who may change it. */
export default function PaySection({
  pay,
  title,
  action,
  onAction,
  children,
}: PropsWithChildren<Props>): ReactElement {
  const button = <Button label={action} look="link" size="small" onPress={onAction} />;
  return (
    <Section title={title} aside={pay.canManage && button}>
      {children}
    </Section>
  );
}
