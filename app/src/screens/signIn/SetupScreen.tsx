import type { ReactElement } from 'react';
import { newInstitution } from '@school-hr/core/contract/accounts';
import Button from '../../components/common/Button';
import SaveFailure from '../../components/form/SaveFailure';
import TextField from '../../components/form/TextField';
import { useSavingForm } from '../../components/form/useSavingForm';
import { forgetAddress } from '../../platform/device';
import { setUpInstitution } from '../../services/account';
import SignInFrame from './SignInFrame';

export default function SetupScreen({ setupKey }: { setupKey: string }): ReactElement {
  const form = useSavingForm({
    schema: newInstitution,
    defaults: { timezone: Intl.DateTimeFormat().resolvedOptions().timeZone },
    save(institution) {
      forgetAddress();
      return setUpInstitution(setupKey, institution);
    },
  });
  return (
    <SignInFrame icon="school" title="Set up your institution" hint="You will be its first Admin.">
      <TextField form={form} name="name" kind="name" label="Institution name" />
      <TextField
        form={form}
        name="timezone"
        kind="code"
        label="Time zone"
        hint="Such as Asia/Kolkata. Days follow this clock, and it cannot be changed later."
      />
      <TextField
        form={form}
        name="currency"
        kind="code"
        label="Currency"
        placeholder="Such as INR, USD or GBP"
        hint="It cannot be changed later."
      />
      <TextField form={form} name="adminName" kind="name" label="Your name" />
      <TextField
        form={form}
        name="adminEmail"
        kind="email"
        label="Your e-mail"
        onSubmitEditing={form.submit}
      />
      <SaveFailure failure={form.failure} />
      <Button label="Create institution" gradient="signInButton" onPress={form.submit} />
    </SignInFrame>
  );
}
