import { expect, test } from 'vitest';
import { fullName, tidy } from './text';

test('text is tidied to what it looks like', () => {
  expect(tidy(' Jose\u0301\u00a0\n Rao\u200b ')).toBe('José Rao');
});

test.each([
  [{ firstName: 'Ana', middleName: 'M', lastName: 'Rao' }, 'Ana M Rao'],
  [{ firstName: 'Ana', lastName: '-' }, 'Ana'],
  [{ name: 'Ana', lastName: 'Rao' }, 'Ana Rao'],
  [{ name: 'Mary Kate', lastName: 'K' }, 'Mary Kate K'],
  [{ name: 'Rao, Ana', lastName: 'Rao' }, 'Rao, Ana'],
  [{ name: 'Ana Rao', firstName: 'Ana' }, 'Ana Rao'],
  [{ name: 'Rao', firstName: 'Ana' }, 'Ana Rao'],
  [{}, undefined],
])('%j is named %s', (parts, name) => {
  expect(fullName(parts)).toBe(name);
});
