import { MAX_PROFILE_NAME_LENGTH, type Profile } from '../../lib/domain/profiles';
import { parseName } from '../../lib/domain/text';
import { useRuntime } from '../../lib/runtime/AppProvider';
import { Button } from '../ui/Button';
import { DeleteButton } from '../ui/DeleteButton';
import { Sheet } from '../ui/Sheet';
import { useSheet } from '../ui/SheetStack';
import { TextField } from '../ui/TextField';
import { useParsedField } from '../ui/useParsedField';
import { useAddressFields } from './useAddressFields';

export function ProfileSheet({ profile }: { profile: Profile }) {
  const { session } = useRuntime();
  const { close } = useSheet();
  const nameField = useParsedField(profile.name, (text) =>
    parseName(text, MAX_PROFILE_NAME_LENGTH),
  );
  const addressFields = useAddressFields(profile);

  function saveProfile() {
    const name = nameField.validateText();
    const address = addressFields.validateAddress();
    if (name === null || address === null) return;
    session.editProfile(profile, name, address);
    close();
  }

  async function deleteProfile() {
    if (await session.deleteProfile(profile)) close();
  }

  return (
    <Sheet
      title="Edit scoreboard"
      hasUnsavedChanges={nameField.isEdited || addressFields.isEdited}
      footer={<Button title="Save" onPress={saveProfile} />}
    >
      <TextField label="Name" {...nameField.fieldProps} />
      {addressFields.fields}
      <DeleteButton title="Delete scoreboard" onPress={deleteProfile} />
    </Sheet>
  );
}
