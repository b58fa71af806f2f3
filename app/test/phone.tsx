import { render } from '@testing-library/react-native';
import App from '../src/App';
import { vault } from '../src/platform/vault';
import { api } from '../src/services/api';
import * as transport from '../src/services/transport';
import { store } from '../src/store';
import { ownerLeft, profileLoaded } from '../src/store/slices/account';

export const TEACHER = {
  id: 'user',
  authSubject: 'subject',
  role: 'teacher',
  name: 'Kavitha Raman',
  email: 'kavitha@school.test',
  employeeId: 'employee',
  institution: { name: 'Hillside School', currency: 'INR', currencyDigits: 2 },
  today: '2027-02-01',
  time: '08:00:00',
  can: Object.fromEntries(
    [
      'account.use',
      'work.own',
      'attendance.read',
      'leave.use',
      'payslips.read',
      'evaluations.use',
    ].map(action => [action, 'self']),
  ),
};

/**
 * Opens the whole phone app, signed in unless `profile` is null. `replies` answers routes by
 * "GET /path": with a value, or with a function of the input. Any other route never answers.
 */
export async function openApp(replies: Record<string, any>, profile: any = TEACHER) {
  jest
    .spyOn(transport, 'send')
    .mockImplementation(async ({ method, path }, input): Promise<any> => {
      const reply = replies[`${method} ${path}`] ?? new Promise(() => {});
      return { data: await (typeof reply === 'function' ? reply(input) : reply), headers: {} };
    });
  store.dispatch(ownerLeft());
  store.dispatch(api.util.resetApiState());
  if (profile) {
    await vault.write({
      accessToken: 'access',
      refreshToken: 'refresh',
      authSubject: profile.authSubject,
    });
    store.dispatch(profileLoaded(profile));
  }
  return render(<App />);
}
