import type { Currency } from '@school-hr/core/rules/money';
import { useProfile } from '../../store/profile';

export function useCurrency(): Currency {
  const { currency, currencyDigits } = useProfile().institution;
  return { code: currency, digits: currencyDigits };
}
