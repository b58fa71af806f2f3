import { fireEvent, render, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { ProfileContext } from '../../store/profile';
import AmountField from './AmountField';

const PROFILE = { institution: { currency: 'INR', currencyDigits: 2 } };

test.each([
  ['1,20,000', '120000', 'Read as ₹1,20,000'],
  ['1,800.50', '1800.50', 'Read as ₹1,800.50'],
  ['12,50', '12.50', 'Read as ₹12.50'],
  ['1.800', '1.800', 'Before tax'],
  ['1,2,3', '1,2,3', 'Before tax'],
])('%s stays as typed and is held as %s', (typed, held, hint) => {
  let form;
  function Form() {
    form = useForm();
    return <AmountField form={form} name="pay" label="Pay" hint="Before tax" />;
  }
  render(
    <ProfileContext value={PROFILE}>
      <Form />
    </ProfileContext>,
  );
  fireEvent.changeText(screen.getByLabelText('Pay (INR)'), typed);

  expect(screen.getByDisplayValue(typed)).toBeOnTheScreen();
  expect(form.getValues('pay')).toBe(held);
  expect(screen.getByText(hint)).toBeOnTheScreen();
});
