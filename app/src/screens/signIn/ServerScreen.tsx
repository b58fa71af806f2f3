import type { ReactElement } from 'react';
import * as z from 'zod';
import Button from '../../components/common/Button';
import SaveFailure from '../../components/form/SaveFailure';
import TextField from '../../components/form/TextField';
import { useSavingForm } from '../../components/form/useSavingForm';
import { chooseServer } from '../../services/account';
import SignInFrame from './SignInFrame';

const ADDRESS = /^(https?:\/\/)?([^\s/]+)\S*$/;
const schema = z.object({
  address: z.string().trim().toLowerCase().regex(ADDRESS, 'Enter an address like hr.school.edu'),
});

export default function ServerScreen(): ReactElement {
  const form = useSavingForm({
    schema,
    defaults: { address: '' },
    save({ address }) {
      const [, scheme = 'https://', host] = ADDRESS.exec(address) ?? [];
      return chooseServer(scheme + host);
    },
  });
  return (
    <SignInFrame title="School HR" hint="Enter the address in your invitation. You do this once.">
      <TextField
        form={form}
        name="address"
        kind="url"
        label="Your school’s address"
        placeholder="hr.school.edu"
        onSubmitEditing={form.submit}
      />
      <SaveFailure failure={form.failure} />
      <Button label="Continue" gradient="signInButton" onPress={form.submit} />
    </SignInFrame>
  );
}
